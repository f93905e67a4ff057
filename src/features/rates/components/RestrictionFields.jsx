import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChangeRow } from './ChangeRow';
import {
  AccessoryRow,
  Column,
  Icon,
  Row,
  SegmentedControl,
  Stepper,
  SwitchField,
  Text,
  Touchable,
} from '../../../components';
import { MAX_NIGHT_COUNT } from '../../../config/limits';
import { spacing } from '../../../theme';
import { getRestrictionChanges, PRICE_MODES } from '../bulkEditForm';
import { describeRestrictions } from '../bulkEditMessages';

/** A summary of the changed restrictions, which expands to their inputs. */
export function RestrictionFields({ control }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [priceMode, copiesRestrictions, restrictions] = useWatch({
    control,
    name: ['priceMode', 'copiesRestrictions', 'restrictions'],
  });
  const summary = describeRestrictions(
    getRestrictionChanges({ priceMode, copiesRestrictions, restrictions }),
  );
  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row gap="xs">
          <Text variant="title" style={styles.title}>
            {t('bulkEdit.restrictions')}
          </Text>
          {!summary && !isExpanded && (
            <Text variant="secondary" color="textSecondary">
              {t('bulkEdit.noChange')}
            </Text>
          )}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </Row>
        <Text variant="secondary" color={summary ? 'primary' : 'textSecondary'}>
          {summary || t('bulkEdit.restrictionsHint')}
        </Text>
      </Touchable>
      {isExpanded && (
        <>
          {PRICE_MODES[priceMode].isCopy && (
            <SwitchField
              control={control}
              name="copiesRestrictions"
              label={t('bulkEdit.copyRestrictions')}
            />
          )}
          <BooleanChangeRow control={control} fieldName="open" initialValue={false} />
          <MinStayChangeRow control={control} />
          <BooleanChangeRow control={control} fieldName="closedToArrival" initialValue />
          <BooleanChangeRow control={control} fieldName="closedToDeparture" initialValue />
        </>
      )}
    </Column>
  );
}

function BooleanChangeRow({ control, fieldName, initialValue }) {
  const { t } = useTranslation();
  const label = t(
    fieldName === 'open' ? 'bulkEdit.openOrClosed' : `calendar.restrictions.${fieldName}`,
  );
  // Each of these restrictions starts at the value that closes the day.
  const options = [
    { value: initialValue, label: t('bulkEdit.values.open.false') },
    { value: !initialValue, label: t('bulkEdit.values.open.true') },
  ];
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
  const label = t('calendar.restrictions.minStay');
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
          minTextWidth={140}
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

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, gap: 2 },
  title: { flexGrow: 1 },
  minStay: { rowGap: spacing.sm },
  stepper: { minWidth: 132 },
});
