import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that is a checkbox. */
export function CheckRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? 'primary' : 'textMuted'}
        />
      }
      trailing={null}
      {...rowProps}
    />
  );
}
