import { useTranslation } from 'react-i18next';

import { AmountField, ChipField, FieldRow, StepperField, TextField } from '../../../components';
import { MAX_GUESTS_PER_UNIT } from '../../../config/limits';

const UNIT_TYPES = ['room', 'apartment', 'studio', 'suite', 'house', 'other'];

/** `namePrefix` locates the unit within the form's values, as in "units.0.". */
export function UnitFields({ control, currency, namePrefix = '' }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={`${namePrefix}name`}
        label={t('unit.name')}
        placeholder={t('unit.namePlaceholder')}
        autoCapitalize="words"
      />
      <ChipField
        control={control}
        name={`${namePrefix}type`}
        label={t('unit.type')}
        options={UNIT_TYPES.map((type) => ({ value: type, label: t(`unit.types.${type}`) }))}
      />
      <FieldRow>
        <StepperField
          control={control}
          name={`${namePrefix}maxGuests`}
          label={t('unit.maxGuests')}
          min={1}
          max={MAX_GUESTS_PER_UNIT}
        />
        <AmountField
          control={control}
          name={`${namePrefix}basePrice`}
          label={t('unit.basePrice')}
          currency={currency}
        />
      </FieldRow>
    </>
  );
}
