import { Icon } from './Icon';
import { ListRow } from './ListRow';

const SLICE_COUNT = 8;

function getProgressIcon(progress) {
  if (progress >= 1) return 'check-circle';
  if (progress <= 0) return 'circle-outline';
  return `circle-slice-${Math.max(Math.floor(progress * SLICE_COUNT), 1)}`;
}

/** A ListRow that starts with a mark of its `progress`, from 0 to 1. */
export function ChecklistRow({ progress, ...rowProps }) {
  const color = progress > 0 ? 'primary' : 'textMuted';
  return (
    <ListRow
      leading={<Icon name={getProgressIcon(progress)} size={26} color={color} />}
      {...rowProps}
    />
  );
}
