import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AmountField,
  Column,
  OptionSheet,
  PercentageField,
  PickerButton,
  Row,
  SegmentedControl,
  Text,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useCurrentProperty } from '../../../session/currentProperty';
import { sizes, spacing } from '../../../theme';
import { isRoundable, PRICE_MODES } from '../bulkEditForm';
import { formatPrice } from '../bulkEditMessages';

const ROUNDING_STEPS = [1, 5, 10];

export function PriceFields({ control }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { field: modeField } = useController({ control, name: 'priceMode' });
  const priceMode = modeField.value;
  const { field, isCopy } = PRICE_MODES[priceMode];
  const inputProps = {
    control,
    name: `changes.${field}`,
    'aria-label': t(`bulkEdit.priceModes.${priceMode}.input`),
  };

  return (
    <Column gap="sm" style={styles.fields}>
      <LabelledRow label={t('bulkEdit.price')}>
        <Row style={styles.inputs}>
          <Column isFlexible>
            <PriceModePicker priceMode={priceMode} onChange={modeField.onChange} />
          </Column>
          {field && (
            <Column style={styles.number}>
              {field === 'priceChangePct' ? (
                <PercentageField {...inputProps} />
              ) : (
                <AmountField key={field} currency={currency} {...inputProps} />
              )}
            </Column>
          )}
        </Row>
      </LabelledRow>
      {isRoundable(priceMode) && <RoundingRow control={control} currency={currency} />}
      {isCopy && (
        <Text variant="caption" color="textMuted">
          {t('bulkEdit.lastYearHint')}
        </Text>
      )}
    </Column>
  );
}

/** The label moves above `children` in a compact layout. */
function LabelledRow({ label, children }) {
  const isCompact = useIsCompactLayout();
  if (isCompact) {
    return (
      <Column gap="xs">
        <Text variant="title">{label}</Text>
        {children}
      </Column>
    );
  }
  return (
    <Row style={styles.inputs}>
      <Column style={styles.label}>
        <Text variant="title">{label}</Text>
      </Column>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

function PriceModePicker({ priceMode, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.keys(PRICE_MODES).map((mode) => ({
    value: mode,
    label: t(`bulkEdit.priceModes.${mode}.option`),
  }));
  return (
    <>
      <PickerButton
        label={t('bulkEdit.priceMode')}
        text={t(`bulkEdit.priceModes.${priceMode}.short`)}
        textVariant="label"
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('bulkEdit.priceMode')}
        subtitle={t('bulkEdit.priceModeHint')}
        options={options}
        value={priceMode}
        onChange={onChange}
      />
    </>
  );
}

function RoundingRow({ control, currency }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'roundTo' });
  const options = [
    { value: null, label: t('bulkEdit.noRounding') },
    ...ROUNDING_STEPS.map((step) => ({ value: step, label: formatPrice(step, currency) })),
  ];
  return (
    <LabelledRow label={t('bulkEdit.roundTo')}>
      <SegmentedControl
        label={t('bulkEdit.roundTo')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: spacing.md },
  inputs: { alignItems: 'flex-start' },
  label: { width: 76, minHeight: sizes.touchTarget, justifyContent: 'center' },
  number: { width: '44%' },
  picker: { paddingLeft: spacing.md, paddingRight: spacing.xs, gap: 0 },
});
