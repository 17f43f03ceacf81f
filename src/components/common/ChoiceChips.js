import { Chip, ChipRow } from './Chip';

/** Picks one of `values`, each shown as the chip `getLabel(value)`. */
export function ChoiceChips({ label, values, selectedValue, getLabel, onSelect, chipStyle, isRaised }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isRaised={isRaised}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={chipStyle}
        />
      ))}
    </ChipRow>
  );
}
