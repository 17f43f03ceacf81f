import { useState } from 'react';
import { PickerField } from './PickerField';
import { SelectSheet } from './SelectSheet';

export function SelectField({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        text={selectedOption?.label ?? ''}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <SelectSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
