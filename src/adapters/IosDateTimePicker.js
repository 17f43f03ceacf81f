import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../components/common/ActionButton';
import { Sheet } from '../components/common/Sheet';
import { truncateToMinute } from '../domain/duration';

export function IosDateTimePicker({ title, mode, value, timeZone, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(new Date(value));

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <NativeDateTimePicker
        display="spinner"
        themeVariant="light"
        mode={mode}
        value={date}
        timeZoneName={timeZone}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <ActionButton label={t('actions.done')} onPress={() => onConfirm(truncateToMinute(date.toISOString()))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
