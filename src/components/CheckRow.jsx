import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function CheckboxIcon({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={isChecked ? 'primary' : 'textMuted'}
    />
  );
}

/** A ListRow that is a checkbox. */
export function CheckRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckboxIcon isChecked={isChecked} />}
      trailing={null}
      {...rowProps}
    />
  );
}
