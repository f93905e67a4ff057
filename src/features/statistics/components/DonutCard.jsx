import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DonutChart } from './charts/DonutChart';
import { RowsCard } from './RowsCard';
import { ShowAllButton } from './ShowAllButton';
import { Row, Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormats';
import { useDrillDown } from '../hooks/useDrillDown';
import { describeEntry, listRankingEntries, mergeSmallestEntries, OTHER_ID } from '../rankings';

/** Reservations by "channel" or "country". A slice highlights its group, and a row opens it. */
export function DonutCard({ dimension, statistics, period }) {
  const { t } = useTranslation();
  const { chartSeries, chartOther } = useTheme().colors;
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { openEntry, openRanking } = useDrillDown(period);
  const [selectedId, setSelectedId] = useState(null);

  const title = t(`statistics.rankings.${dimension}`);
  const totalCount = statistics.reservationCount;
  const entries = listRankingEntries(statistics, dimension);
  const slices = mergeSmallestEntries(entries, chartSeries.length, totalCount).map(
    (entry, index) => ({ ...entry, color: chartSeries[index] ?? chartOther }),
  );
  const selectedSlice = slices.find((slice) => slice.id === selectedId);
  const { name, valueText: share } = entries[0];

  function selectSlice(sliceId) {
    playSelectionHaptic();
    setSelectedId(sliceId === selectedId ? null : sliceId);
  }

  function openSlice(slice) {
    if (slice.id === OTHER_ID) openRanking(dimension);
    else openEntry(dimension, slice);
  }

  return (
    <RowsCard
      title={title}
      action={<ShowAllButton dimension={dimension} period={period} count={entries.length} />}
    >
      <Row isWrapping style={styles.content}>
        <DonutChart
          slices={slices}
          selectedSlice={selectedSlice}
          onSelect={selectSlice}
          summary={t('statistics.donutSummary', { title, totalCount, name, share })}
          value={formatNumber(selectedSlice?.value ?? totalCount)}
          caption={selectedSlice?.name ?? t('statistics.stayUnit', { count: totalCount })}
        />
        <View style={[styles.legend, isCompact && styles.fullWidthLegend]}>
          {slices.map((slice) => (
            <LegendRow
              key={slice.id}
              slice={slice}
              isFullWidth={isCompact}
              isSelected={slice === selectedSlice}
              onPress={() => openSlice(slice)}
            />
          ))}
        </View>
      </Row>
    </RowsCard>
  );
}

function LegendRow({ slice, isFullWidth, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={describeEntry(slice)}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.swatch, { backgroundColor: slice.color }]} />
      <Text variant="secondary" numberOfLines={2} style={styles.name}>
        {slice.name}
      </Text>
      <View style={isFullWidth ? styles.inlineFigures : styles.stackedFigures}>
        <Text variant="label" isTabular>
          {formatNumber(slice.value)}
        </Text>
        <Text variant="small" color="textMuted" isTabular style={isFullWidth && styles.share}>
          {slice.valueText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  legend: { flexGrow: 1, flexBasis: 168, marginHorizontal: -spacing.sm },
  fullWidthLegend: { flexBasis: '100%' },
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: colors.surfaceMuted },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flex: 1 },
  stackedFigures: { alignItems: 'flex-end' },
  inlineFigures: { flexDirection: 'row', alignItems: 'baseline' },
  share: { minWidth: 60, textAlign: 'right' },
}));
