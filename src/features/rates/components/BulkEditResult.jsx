import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RequestSummary } from './RequestSummary';
import {
  BottomBar,
  Button,
  ButtonRow,
  Card,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  SectionHeader,
  TextButton,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { describeUnits } from '../bulkEditMessages';
import { useBulkEditUndo } from '../hooks/useBulkEditUndo';

/** What `request` changed, unless it is null, followed by each day that failed and its reason. */
export function BulkEditResult({ request, result, units, onEditMore, onUndone, onDone }) {
  const { t } = useTranslation();
  const { undoEdit, isPending: isUndoing } = useBulkEditUndo(onUndone);
  const failures = result.dayResults.flatMap((day) =>
    day.failures.map((failure) => ({ ...failure, date: day.date })),
  );
  const hasFailures = failures.length > 0;

  const header = (
    <Column gap="lg" style={styles.header}>
      <Column role="status" aria-live="polite">
        <EmptyState
          icon={hasFailures ? 'alert-outline' : 'check'}
          tint={hasFailures ? 'amber' : 'green'}
          title={t('bulkEdit.updatedCount', { count: result.unitDayCount })}
          message={
            hasFailures
              ? t('bulkEdit.failedCount', { count: result.failedUnitDayCount })
              : t('bulkEdit.reservationsUnchanged')
          }
        />
        {request && <RequestSummary request={request} units={units} />}
      </Column>
      {result.unitDayCount > 0 && (
        <TextButton
          icon="undo-variant"
          label={t('rateEdits.undoConfirm')}
          requiresConnection
          disabled={isUndoing}
          onPress={() => undoEdit(result.id)}
        />
      )}
      {hasFailures && <SectionHeader title={t('bulkEdit.failuresTitle')} />}
    </Column>
  );

  return (
    <>
      <FlashList
        tabIndex={0}
        data={failures}
        keyExtractor={({ date, reason }) => `${date} ${reason}`}
        renderItem={({ item }) => <FailureCard failure={item} units={units} />}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <ButtonRow>
          <Button label={t('bulkEdit.editMore')} variant="tinted" onPress={onEditMore} />
          <Button label={t('common.done')} onPress={onDone} />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

function FailureCard({ failure: { date, reason, unitIds }, units }) {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.failure}>
      <ListRow
        leading={<IconTile icon="calendar-remove-outline" tint="amber" />}
        title={joinDetails(formatDate(date, 'weekdayDayMonth'), describeUnits(unitIds, units))}
        subtitle={t(`bulkEdit.failureReasons.${reason}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { marginBottom: spacing.md },
  failure: { marginBottom: spacing.sm, paddingVertical: 0 },
});
