import { useState } from 'react';
import { ChecklistSheet } from './ChecklistSheet';
import { CheckRow } from './CheckRow';
import { Chip } from './Chip';

function getChipLabel({ title, allLabel, options, values }) {
  if (values.length === 0) {
    return allLabel;
  }
  const onlyOption = values.length === 1 && options.find(({ value }) => value === values[0]);
  return onlyOption ? onlyOption.label : `${title} (${values.length})`;
}

/** A multi-select filter. An empty `values` means every option. */
export function FilterChip({ title, allLabel, options, values, onChange, onOpen }) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    setIsOpen(true);
    onOpen?.();
  }

  return (
    <>
      <Chip
        isRaised
        label={getChipLabel({ title, allLabel, options, values })}
        trailingIcon="chevron-down"
        isSelected={values.length > 0}
        onPress={openSheet}
      />
      <ChecklistSheet
        isVisible={isOpen}
        title={title}
        options={options}
        values={values}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        <CheckRow hasDivider label={allLabel} isChecked={values.length === 0} onPress={() => onChange([])} />
      </ChecklistSheet>
    </>
  );
}
