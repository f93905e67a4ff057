import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShowAllButton } from './ShowAllButton';
import { Row, Text, Touchable } from '../../../../components';
import { playSelectionHaptic } from '../../../../device/haptics';
import { useFontScale } from '../../../../hooks/useFontScale';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../../theme';
import { formatNumber } from '../../../../utils/numberFormats';
import { describeEntry, listRankingEntries } from '../../rankings';
import { DonutChart } from '../charts/DonutChart';
import { RowsCard } from '../RowsCard';

const MAX_LEGEND_ROW_COUNT = 5;
const SHARE_WIDTH = 40;

/** A known channel has its own colour. Entries beyond the series' colours are grey. */
function getSliceColor(colors, { item: { channelKind } }, index) {
  if (channelKind && channelKind !== 'other') return colors.channels[channelKind].background;
  return colors.chartSeries[index] ?? colors.chartOther;
}

/**
 * Reservations by "channel" or "country". Every entry has its own slice, because the small ones
 * together are often the largest. A slice highlights its entry, and a row opens it.
 */
export function DonutCard({ dimension, breakdown, drillDown }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const [selectedId, setSelectedId] = useState(null);

  const title = t(`statistics.rankings.${dimension}`);
  const totalCount = breakdown.reservationCount;
  const slices = listRankingEntries(breakdown, dimension).map((entry, index) => ({
    ...entry,
    color: getSliceColor(colors, entry, index),
  }));
  const selectedSlice = slices.find((slice) => slice.id === selectedId);
  const { name, valueText: share } = slices[0];

  function selectSlice(sliceId) {
    playSelectionHaptic();
    setSelectedId(sliceId === selectedId ? null : sliceId);
  }

  return (
    <RowsCard
      title={title}
      action={
        slices.length > MAX_LEGEND_ROW_COUNT && (
          <ShowAllButton
            dimension={dimension}
            count={slices.length}
            onPress={() => drillDown.openRanking(dimension)}
          />
        )
      }
    >
      <Row isWrapping style={styles.content}>
        <DonutChart
          slices={slices}
          selectedSlice={selectedSlice}
          onSelect={selectSlice}
          summary={t('statistics.donutSummary', { title, totalCount, name, share })}
          value={formatNumber(selectedSlice?.value ?? totalCount)}
          caption={selectedSlice?.name ?? t('statistics.stayUnit', { count: totalCount })}
          hasOutline={dimension === 'channel'}
        />
        <View style={[styles.legend, isCompact && styles.fullWidthLegend]}>
          {slices.slice(0, MAX_LEGEND_ROW_COUNT).map((slice) => (
            <LegendRow
              key={slice.id}
              slice={slice}
              isSelected={slice === selectedSlice}
              onPress={() => drillDown.openEntry(slice)}
            />
          ))}
        </View>
      </Row>
    </RowsCard>
  );
}

function LegendRow({ slice, isSelected, onPress }) {
  const styles = useStyles();
  const minWidth = SHARE_WIDTH * useFontScale();
  return (
    <Touchable
      aria-label={describeEntry(slice)}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.swatch, { backgroundColor: slice.color }]} />
      <Text variant="secondary" numberOfLines={2} style={styles.name}>
        {slice.label ?? slice.name}
      </Text>
      <Text variant="label" isTabular style={styles.number}>
        {formatNumber(slice.value)}
      </Text>
      <Text variant="caption" color="textMuted" isTabular style={[styles.number, { minWidth }]}>
        {slice.valueText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  legend: { flexGrow: 1, flexBasis: 180, marginHorizontal: -spacing.xs },
  fullWidthLegend: { flexBasis: '100%' },
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: colors.surfaceMuted },
  swatch: {
    width: 10,
    height: 10,
    marginRight: 2,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.channelOutline,
  },
  name: { flex: 1 },
  number: { flexShrink: 0, textAlign: 'right' },
}));
