import { Chip, ChipRow } from '../../../components/common/Chip';

/** Picks one of `values`. `getLabel(value)` returns a chip's text. */
export function ChoiceChips({ label, values, selectedValue, getLabel, onSelect }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
