import { useTranslation } from 'react-i18next';

import {
  DiscardGuard,
  EmptyState,
  FormLayout,
  FormScreen,
  QueryContent,
} from '../../../components';
import { useUnitsQuery } from '../../properties/hooks/useUnitsQuery';
import { ApplyBar } from '../components/ApplyBar';
import { BulkEditResult } from '../components/BulkEditResult';
import { BulkEditSkeleton } from '../components/BulkEditSkeleton';
import { ChangesCard } from '../components/ChangesCard';
import { DaysCard } from '../components/DaysCard';
import { UnitsCard } from '../components/UnitsCard';
import { useBulkEditForm } from '../hooks/useBulkEditForm';

/** The optional route parameters `unitIds`, `from` and `to` set the selection. */
export function BulkEditScreen({ route }) {
  const { t } = useTranslation();
  const unitsQuery = useUnitsQuery();
  const { form, mutation, submitForm, startNextEdit } = useBulkEditForm(route.params);

  function renderContent(allUnits) {
    const units = allUnits.filter(
      ({ id, active }) => active || route.params?.unitIds?.includes(id),
    );
    if (mutation.isSuccess) {
      return (
        <BulkEditResult
          request={mutation.variables}
          result={mutation.data}
          units={allUnits}
          onEditMore={startNextEdit}
        />
      );
    }
    if (units.length === 0) {
      return (
        <EmptyState
          icon="bed-outline"
          title={t('bulkEdit.noUnitsTitle')}
          message={t('bulkEdit.noUnitsMessage')}
        />
      );
    }
    return (
      <FormLayout
        footer={<ApplyBar control={form.control} mutation={mutation} onApply={submitForm} />}
      >
        <UnitsCard control={form.control} units={units} />
        <DaysCard control={form.control} />
        <ChangesCard control={form.control} />
      </FormLayout>
    );
  }

  return (
    <FormScreen title={t('bulkEdit.title')}>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <QueryContent query={unitsQuery} skeleton={<BulkEditSkeleton />}>
        {renderContent}
      </QueryContent>
    </FormScreen>
  );
}
