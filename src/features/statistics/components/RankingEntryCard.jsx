import { StyleSheet } from 'react-native';

import { HorizontalBar } from './charts/HorizontalBar';
import { AccessoryRow, Card, Column, Icon, RowValue, Text } from '../../../components';
import { spacing } from '../../../theme';
import { describeEntry } from '../rankings';

export function RankingEntryCard({ entry, maxValue, onPress }) {
  return (
    <Card aria-label={describeEntry(entry)} onPress={onPress} style={styles.card}>
      <Text variant="label" color="textMuted" isCentered isTabular style={styles.rank}>
        {entry.rank}
      </Text>
      <Column gap="xs" isFlexible>
        <AccessoryRow accessory={<RowValue value={entry.valueText} />}>
          <Text variant="title">{entry.label ?? entry.name}</Text>
        </AccessoryRow>
        <HorizontalBar value={entry.value} maxValue={maxValue} height={8} />
        <Text variant="caption" color="textSecondary">
          {entry.detail}
        </Text>
      </Column>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  rank: { minWidth: 28 },
});
