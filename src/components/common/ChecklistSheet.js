import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../domain/toggleValue';
import { ActionButton } from './ActionButton';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

/** Picks any number of `options`. `children` stand above the list. */
export function ChecklistSheet({ options, values, onChange, children, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={values}
        onPressOption={(value) => onChange(toggleValue(values, value))}
      />
      <ActionButton label={t('actions.done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
