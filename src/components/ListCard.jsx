import { Children, Fragment } from 'react';

import { createStyles, radii } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card whose children are rows, with a divider between them. */
export function ListCard({ style, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** Styles a row of a virtualized list. The rows from `isFirst` to `isLast` look like one card. */
export function useCardRowStyle({ isFirst, isLast }) {
  const styles = useStyles();
  return [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 0, gap: 0 },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
