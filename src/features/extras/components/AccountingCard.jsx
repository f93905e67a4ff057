import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipField, PercentageField } from '../../../components';
import { CATEGORIES } from '../extraOptions';

/** The fields `category` and `vatPct` of an extra or a charge. */
export function AccountingCard({ control }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  return (
    <Card>
      <ChipField
        control={control}
        name="category"
        label={t('extras.category')}
        hint={category === 'local_tax' ? t('extras.localTaxHint') : undefined}
        options={CATEGORIES.map((value) => ({ value, label: t(`extras.categories.${value}`) }))}
      />
      <PercentageField
        control={control}
        name="vatPct"
        label={t('extras.vat')}
        hint={t('extras.vatHint')}
      />
    </Card>
  );
}
