import { useTranslation } from 'react-i18next';

import { FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { createUnit } from '../../../services/units';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { usePropertyQuery } from '../../properties/hooks/usePropertyQuery';
import { useToday } from '../../properties/hooks/useToday';
import { EMPTY_UNIT } from '../../properties/propertyDefaults';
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
            // Without a first date, a new unit would lower the occupancy of past periods.
            defaultValues={{ ...EMPTY_UNIT, firstServiceDate: hasPastStays ? today : null }}
            saveUnit={(values, key) => createUnit({ propertyId, ...values }, key)}
          />
        )}
      </QueryContent>
    </FormScreen>
  );
}
