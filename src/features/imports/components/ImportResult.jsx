import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardList } from './CardList';
import { countSavedRows, OutcomeCounts } from './OutcomeCounts';
import { RowCard } from './RowCard';
import { BottomBar, Button, ButtonRow, Column, EmptyState, StepHeading } from '../../../components';

export function ImportResult({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = flow.importMutation.data;
  return (
    <>
      <CardList items={result.errorRows} renderCard={(row) => <RowCard row={row} />}>
        <Column role="status" aria-live="polite">
          <EmptyState
            icon="check"
            title={t('imports.result.title', { count: countSavedRows(result) })}
            message={t('imports.result.message', {
              context: result.changedCount > 0 ? 'changed' : undefined,
            })}
          />
          <OutcomeCounts counts={result} />
        </Column>
        {result.errorCount > 0 && (
          <StepHeading title={t('imports.result.skipped')} message={t('imports.fixAndRepeat')} />
        )}
      </CardList>
      <BottomBar>
        <ButtonRow>
          <Button
            label={t('imports.result.importMore')}
            variant="tinted"
            onPress={flow.restartFlow}
          />
          <Button
            label={t('imports.result.openCalendar')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}
