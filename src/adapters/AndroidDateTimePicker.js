import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

/** Android has separate date and time dialogs, so "datetime" mode opens one after the other. */
export function AndroidDateTimePicker({ mode, value, timeZone, onConfirm, onCancel }) {
  const [dialog, setDialog] = useState({ mode: 'date', value: new Date(value) });

  function confirmDialog(event, date) {
    if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value: date });
    } else {
      onConfirm(date.toISOString());
    }
  }

  return (
    <NativeDateTimePicker
      key={dialog.mode}
      {...dialog}
      timeZoneName={timeZone}
      onValueChange={confirmDialog}
      onDismiss={onCancel}
    />
  );
}
