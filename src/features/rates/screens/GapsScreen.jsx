import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AccessoryRow,
  Card,
  EmptyState,
  QueryContent,
  RowButton,
  showSuccessToast,
  showToastForError,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useWrite } from '../../../hooks/useWrite';
import { buildRateUpdate, useGapsQuery } from '../../../queries/rates';
import { useCurrentProperty } from '../../../session/currentProperty';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/dateFormats';
import { countDaysBetween } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatPrice } from '../bulkEditMessages';
import { useBulkEditUndo } from '../hooks/useBulkEditUndo';

export function GapsScreen() {
  const { t } = useTranslation();
  const gapsQuery = useGapsQuery();
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={1} />
      <SkeletonCard rowCount={1} />
      <SkeletonCard rowCount={1} />
    </Skeleton>
  );
  return (
    <PropertyScreen title={t('gaps.title')} dataUpdatedAt={gapsQuery.dataUpdatedAt}>
      <QueryContent query={gapsQuery} skeleton={skeleton}>
        {(gaps) => <GapList gaps={gaps} onRefresh={gapsQuery.refetch} />}
      </QueryContent>
    </PropertyScreen>
  );
}

function GapList({ gaps, onRefresh }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const refreshControl = useRefreshControl(onRefresh);
  const { undoEdit } = useBulkEditUndo();
  // An opened gap leaves the list, which puts the next one under a double tap's second tap.
  const { isPaused, pauseTaps } = useDoubleTapGuard();
  const mutation = useWrite({
    ...buildRateUpdate(property.id),
    getSubject: ({ unitIds, from }) => `lower minimum stay ${unitIds} ${from}`,
    onMutate: pauseTaps,
    onError: showToastForError,
    onSuccess({ id }) {
      showSuccessToast(t('gaps.opened'), {
        label: t('rateEdits.undo'),
        onPress: () => undoEdit(id),
      });
    },
  });

  function renderGap({ item: gap }) {
    const { unitId, arrival, departure } = gap;
    const minStay = countDaysBetween(arrival, departure);
    const request = { unitIds: [unitId], from: arrival, to: arrival, changes: { minStay } };
    const sentRequest = mutation.isPending ? mutation.variables : null;
    return (
      <GapCard
        gap={gap}
        nightCount={minStay}
        isSaving={sentRequest?.unitIds[0] === unitId && sentRequest.from === arrival}
        disabled={isPaused}
        onPress={() => mutation.mutate(request)}
      />
    );
  }

  if (gaps.length === 0) {
    return (
      <EmptyState icon="check" title={t('gaps.emptyTitle')} message={t('gaps.emptyMessage')} />
    );
  }
  return (
    <FlashList
      tabIndex={0}
      data={gaps}
      keyExtractor={({ unitId, arrival }) => `${unitId} ${arrival}`}
      renderItem={renderGap}
      ListHeaderComponent={
        <Text variant="secondary" color="textSecondary">
          {t('gaps.message')}
        </Text>
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function GapCard({ gap, nightCount, isSaving, disabled, onPress }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const dates = formatDateRange(gap.arrival, gap.departure, 'weekdayDayMonth');
  const label = t('gaps.allow', { count: nightCount });
  const button = (
    <RowButton
      label={label}
      aria-label={`${label}: ${gap.unitName}, ${dates}`}
      isLoading={isSaving}
      disabled={disabled}
      onPress={onPress}
    />
  );
  return (
    <Card style={styles.card}>
      <AccessoryRow accessory={button} minTextWidth={150} style={styles.row}>
        <Text variant="title">{dates}</Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(gap.unitName, formatPrice(gap.totalPrice, currency))}
        </Text>
        <Text variant="secondary" color="amber">
          {t('bulkEdit.minNights', { count: gap.minStay })}
        </Text>
      </AccessoryRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: 2 * spacing.xxl },
  card: { marginTop: spacing.md, paddingVertical: spacing.md },
  row: { rowGap: spacing.sm },
});
