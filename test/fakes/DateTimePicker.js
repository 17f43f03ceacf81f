import { DateTime } from 'luxon';
import { TextInput } from 'react-native';

/** Confirms the local ISO date or date-time that a test enters in the field "Date picker". */
export function DateTimePicker({ timeZone, onConfirm }) {
  const confirmText = (text) => onConfirm(DateTime.fromISO(text, { zone: timeZone }).toUTC().toISO());
  return <TextInput aria-label="Date picker" onChangeText={confirmText} />;
}
