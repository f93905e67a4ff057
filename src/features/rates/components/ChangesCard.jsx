import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChangeRow } from './ChangeRow';
import { PriceChangeFields } from './PriceChangeFields';
import { AccessoryRow, ListCard, SegmentedControl, Stepper, Text } from '../../../components';
import { MAX_NIGHT_COUNT } from '../../../config/limits';
import { spacing } from '../../../theme';

export function ChangesCard({ control }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ChangeRow
        control={control}
        name="priceMode"
        label={t('bulkEdit.fields.price')}
        initialValue="fixed"
      >
        {({ value, onChange }) => (
          <PriceChangeFields control={control} priceMode={value} onModeChange={onChange} />
        )}
      </ChangeRow>
      <BooleanChangeRow control={control} fieldName="open" initialValue={false} />
      <MinStayChangeRow control={control} />
      <BooleanChangeRow control={control} fieldName="closedToArrival" initialValue />
      <BooleanChangeRow control={control} fieldName="closedToDeparture" initialValue />
    </ListCard>
  );
}

function BooleanChangeRow({ control, fieldName, initialValue }) {
  const { t } = useTranslation();
  const label = t(`bulkEdit.fields.${fieldName}`);
  const options = [initialValue, !initialValue].map((value) => ({
    value,
    label: t(`bulkEdit.values.${fieldName}.${value}`),
  }));
  return (
    <ChangeRow
      control={control}
      name={`restrictions.${fieldName}`}
      label={label}
      initialValue={initialValue}
    >
      {({ value, onChange }) => (
        <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      )}
    </ChangeRow>
  );
}

function MinStayChangeRow({ control }) {
  const { t } = useTranslation();
  const label = t('bulkEdit.fields.minStay');
  return (
    <ChangeRow control={control} name="restrictions.minStay" label={label} initialValue={2}>
      {({ value, onChange }) => (
        <AccessoryRow
          accessory={
            <Stepper
              label={label}
              value={value}
              onChange={onChange}
              min={1}
              max={MAX_NIGHT_COUNT}
              style={styles.stepper}
            />
          }
          style={styles.minStay}
        >
          <Text variant="secondary" color="textSecondary">
            {value === 1 ? t('bulkEdit.noMinStay') : t('bulkEdit.minStayHint', { count: value })}
          </Text>
        </AccessoryRow>
      )}
    </ChangeRow>
  );
}

const styles = StyleSheet.create({ minStay: { rowGap: spacing.sm }, stepper: { minWidth: 132 } });
