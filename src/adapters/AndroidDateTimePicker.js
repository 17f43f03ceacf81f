import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Resolves to the chosen date, or to `null` when the dialog is dismissed or cannot open. */
function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/**
 * Android has separate date and time dialogs, so "datetime" mode opens one after the other. They open once, on mount:
 * the library's component opens them again on each render, which resets the user's selection.
 */
export function AndroidDateTimePicker({ mode, value, timeZone, onConfirm, onCancel }) {
  const pickDate = useEffectEvent(async () => {
    const date = await openDialog({ mode: 'date', value: new Date(value), timeZoneName: timeZone });
    return date && mode === 'datetime' ? openDialog({ mode: 'time', value: date, timeZoneName: timeZone }) : date;
  });
  const reportResult = useEffectEvent((date) => (date ? onConfirm(date.toISOString()) : onCancel()));

  useEffect(() => {
    pickDate().then((date) => reportResult(date));
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
