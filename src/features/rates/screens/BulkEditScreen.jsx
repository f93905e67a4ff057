import { useTranslation } from 'react-i18next';

import {
  Card,
  DiscardGuard,
  EmptyState,
  FormLayout,
  FormScreen,
  QueryContent,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { playSuccessHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBulkEdit } from '../../../queries/rates';
import { useUnitsQuery } from '../../../queries/units';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { radii } from '../../../theme';
import { createBulkEditSchema, getBulkEditValues } from '../bulkEditForm';
import { ApplyBar } from '../components/ApplyBar';
import { BulkEditResult } from '../components/BulkEditResult';
import { ChangesCard } from '../components/ChangesCard';
import { DaysCard } from '../components/DaysCard';
import { UnitsCard } from '../components/UnitsCard';

const ROW_COUNTS = { units: 1, days: 2, changes: 4 };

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
          request={mutation.hasKeptFirstResult ? null : mutation.variables}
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

function BulkEditSkeleton() {
  return (
    <Skeleton>
      {Object.entries(ROW_COUNTS).map(([cardName, rowCount]) => (
        <Card key={cardName}>
          <SkeletonBlock width="25%" height={18} />
          {Array.from({ length: rowCount }, (_, index) => (
            <SkeletonBlock key={index} height={44} radius={radii.control} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

/** Without arguments, no unit is selected and the period is the coming seven days. */
function useBulkEditForm({ unitIds = [], from, to } = {}) {
  const property = useCurrentProperty();
  const today = useToday();
  const { form, mutation, submitForm } = useMutationForm({
    schema: createBulkEditSchema(property.currency),
    defaultValues: getBulkEditValues({ unitIds, from: from ?? today, to }),
    ...buildBulkEdit(property.id),
    onSuccess: () => playSuccessHaptic(),
  });

  /** Keeps the units and the days. The changes are cleared, so that none is applied twice. */
  function startNextEdit() {
    form.reset(getBulkEditValues(mutation.variables));
    mutation.reset();
  }

  return { form, mutation, submitForm, startNextEdit };
}
