import { useTranslation } from 'react-i18next';

import { EmptyState, FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { buildUnitUpdate, useUnitsQuery } from '../../../queries/units';
import { formatAmountText } from '../../../utils/amounts';
import { getPartyPriceValues } from '../components/PartyPriceCard';
import { UnitActivation } from '../components/UnitActivation';
import { UnitForm } from '../components/UnitForm';

function getFormValues(unit) {
  const { name, type, maxGuests, basePrice, firstServiceDate } = unit;
  return {
    name,
    type,
    maxGuests,
    basePrice: formatAmountText(basePrice),
    firstServiceDate,
    ...getPartyPriceValues(unit),
  };
}

export function EditUnitScreen({ route }) {
  const { t } = useTranslation();
  const unitsQuery = useUnitsQuery();

  function renderForm(units) {
    const unit = units.find(({ id }) => id === route.params.unitId);
    if (!unit) return <EmptyState icon="door" tint="grey" title={t('errors.not_found')} />;
    return (
      <UnitForm
        defaultValues={getFormValues(unit)}
        write={buildUnitUpdate(unit.id)}
        unitGroupId={unit.unitGroupId}
      >
        <UnitActivation unit={unit} />
      </UnitForm>
    );
  }

  return (
    <FormScreen title={t('units.edit')} dataUpdatedAt={unitsQuery.dataUpdatedAt}>
      <QueryContent query={unitsQuery} skeleton={<FormSkeleton fieldCount={4} />}>
        {renderForm}
      </QueryContent>
    </FormScreen>
  );
}
