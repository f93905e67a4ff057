import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountField, Column, Row, SegmentedControl, Text, TextField } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { sizes } from '../../../theme';
import { getCurrencySymbol } from '../../../utils/numberFormats';

const PRICE_MODES = ['fixed', 'increase', 'decrease', 'base'];
const RELATIVE_MODE_SIGNS = { increase: '+', decrease: '−' };

export function PriceChangeFields({ control, priceMode, onModeChange }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  return (
    <Column gap="md">
      <SegmentedControl
        label={t('bulkEdit.priceMode')}
        options={PRICE_MODES.map((value) => ({ value, label: t(`bulkEdit.priceModes.${value}`) }))}
        value={priceMode}
        onChange={onModeChange}
      />
      {priceMode === 'fixed' && (
        <AmountField
          control={control}
          name="changes.price"
          currency={currency}
          aria-label={t('bulkEdit.priceInputs.fixed')}
          placeholder={t('bulkEdit.priceInputs.fixed')}
        />
      )}
      {priceMode in RELATIVE_MODE_SIGNS && (
        <RelativePriceFields control={control} priceMode={priceMode} currency={currency} />
      )}
      {priceMode === 'base' && (
        <Text variant="secondary" color="textSecondary">
          {t('bulkEdit.basePriceHint')}
        </Text>
      )}
    </Column>
  );
}

function RelativePriceFields({ control, priceMode, currency }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'relativePriceField' });
  const label = t(`bulkEdit.priceInputs.${priceMode}`);
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <TextField
          key={field.value}
          control={control}
          name={`changes.${field.value}`}
          inputMode="decimal"
          aria-label={label}
          placeholder={label}
          hint={t('bulkEdit.relativePriceHint')}
          leading={
            <Text aria-hidden variant="title" color="textMuted">
              {RELATIVE_MODE_SIGNS[priceMode]}
            </Text>
          }
        />
      </Column>
      <Column style={styles.fieldPicker}>
        <SegmentedControl
          label={t('bulkEdit.percentageOrAmount')}
          options={[
            { value: 'priceChangePct', label: '%' },
            { value: 'priceChangeAmount', label: getCurrencySymbol(currency) },
          ]}
          value={field.value}
          onChange={field.onChange}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  fieldPicker: { width: 108, minHeight: sizes.input, justifyContent: 'center' },
});
