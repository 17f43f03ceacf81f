import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

/** Picks one of `options`, then closes. */
export function SelectSheet({ options, value, onChange, ...sheetProps }) {
  function selectValue(selectedValue) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList role="radio" options={options} selectedValues={[value]} onPressOption={selectValue} />
    </Sheet>
  );
}
