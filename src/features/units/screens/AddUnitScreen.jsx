import { useTranslation } from 'react-i18next';

import { FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { usePropertyQuery } from '../../../queries/properties';
import { buildUnitCreation } from '../../../queries/units';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { EMPTY_UNIT } from '../../properties/propertyDefaults';
import { getPartyPriceValues } from '../components/PartyPriceCard';
import { UnitForm } from '../components/UnitForm';

export function AddUnitScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const propertyId = useCurrentProperty().id;
  const propertyQuery = usePropertyQuery(propertyId);
  return (
    <FormScreen title={t('units.add')}>
      <QueryContent query={propertyQuery} skeleton={<FormSkeleton fieldCount={4} />}>
        {({ hasPastStays }) => (
          <UnitForm
            // With a null `firstServiceDate`, a new unit would lower the occupancy of past periods.
            defaultValues={{
              ...EMPTY_UNIT,
              ...getPartyPriceValues({}),
              firstServiceDate: hasPastStays ? today : null,
            }}
            write={buildUnitCreation(propertyId)}
          />
        )}
      </QueryContent>
    </FormScreen>
  );
}
