import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerField } from './PickerField';

/**
 * Picks an ISO instant in the farm's time zone. `mode` is "datetime" or "date"; in "date" mode `onChange` receives
 * some instant within the chosen day.
 */
export function DateTimeField({ mode = 'datetime', value, onChange, ...fieldProps }) {
  const { DateTimePicker } = useAdapters();
  const { timeZone, formatDate, formatDayAndTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmInstant(instant) {
    setIsOpen(false);
    onChange(instant);
  }

  return (
    <>
      <PickerField
        text={mode === 'date' ? formatDate(value) : formatDayAndTime(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value}
          timeZone={timeZone}
          onConfirm={confirmInstant}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
