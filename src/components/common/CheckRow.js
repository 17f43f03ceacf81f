import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

export function CheckRow({ role = 'checkbox', isChecked, ...rowProps }) {
  const { checked, unchecked } = ICONS_BY_ROLE[role];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<Icon name={isChecked ? checked : unchecked} color={isChecked ? 'green' : 'textMuted'} size={26} />}
      {...rowProps}
    />
  );
}
