import {Icon} from '../basics/Icon';
import {ListRow} from '../lists/ListRow';

const ICONS_BY_ROLE = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'check-circle', unchecked: 'circle-outline'},
};

export function CheckRow({isChecked, role = 'checkbox', ...rowProps}) {
  const icons = ICONS_BY_ROLE[role];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? icons.checked : icons.unchecked}
          size={24}
          color={isChecked ? 'primary' : 'secondaryText'}
        />
      }
      {...rowProps}
    />
  );
}
