import { useTranslation } from 'react-i18next';

import { CardList } from './CardList';
import { Differences } from './Differences';
import { StepFooter } from './StepFooter';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  SegmentedControl,
  StepHeading,
  Text,
} from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { listChangedRows } from '../steps';

export function ChangesStep({ flow }) {
  const { t } = useTranslation();
  const { decisions = {} } = flow.options;
  const rows = listChangedRows(flow.preview).map((row) => {
    const decision = decisions[row.change.reservationId];
    return { ...row, action: decision?.version === row.change.version ? decision.action : null };
  });
  const certainRows = rows.filter((row) => row.change.isCertain);
  const undecidedCount = rows.filter((row) => !row.action).length;

  function decideRows(selectedRows, action) {
    const entries = selectedRows.map(({ change }) => [
      change.reservationId,
      { version: change.version, action },
    ]);
    flow.changeOptions({ decisions: { ...decisions, ...Object.fromEntries(entries) } });
  }

  return (
    <>
      <CardList
        items={rows}
        renderCard={(row) => (
          <ChangeCard row={row} onDecide={(action) => decideRows([row], action)} />
        )}
      >
        <StepHeading title={t('imports.changes.title')} message={t('imports.changes.message')} />
        {certainRows.length > 1 && (
          <ButtonRow>
            {['update', 'keep'].map((action) => (
              <Button
                key={action}
                label={t(`imports.changes.bulkActions.${action}`)}
                variant="tinted"
                onPress={() => decideRows(certainRows, action)}
              />
            ))}
          </ButtonRow>
        )}
      </CardList>
      <StepFooter flow={flow} disabled={undecidedCount > 0}>
        {undecidedCount > 0 && (
          <Text variant="secondary" color="textSecondary" isCentered aria-live="polite">
            {t('imports.changes.undecided', { count: undecidedCount })}
          </Text>
        )}
      </StepFooter>
    </>
  );
}

function ChangeCard({ row, onDecide }) {
  const { t } = useTranslation();
  const { reference, isCertain, differences } = row.change;
  const actions = isCertain ? ['update', 'keep'] : ['update', 'keep', 'create'];
  const rowLabel = t('imports.row.number', { number: row.rowNumber });
  return (
    <Card>
      <Column gap="xs">
        <Text variant="title" numberOfLines={3}>
          {row.mainGuestName}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(reference, rowLabel, formatDateRange(row.arrival, row.departure))}
        </Text>
      </Column>
      <Differences differences={differences} currency={row.currency} />
      {!isCertain && (
        <Text variant="secondary" color="amber">
          {t('imports.changes.uncertain')}
        </Text>
      )}
      <SegmentedControl
        label={joinDetails(row.mainGuestName, rowLabel)}
        options={actions.map((value) => ({ value, label: t(`imports.changes.actions.${value}`) }))}
        value={row.action}
        onChange={onDecide}
      />
    </Card>
  );
}
