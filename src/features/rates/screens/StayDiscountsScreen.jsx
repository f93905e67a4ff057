import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Card,
  Column,
  EmptyState,
  FieldRow,
  FormScreen,
  FormSkeleton,
  IconButton,
  Notice,
  NoticeButton,
  PercentageField,
  QueryContent,
  Row,
  SaveForm,
  Text,
  TextField,
} from '../../../components';
import { MAX_NIGHT_COUNT } from '../../../config/limits';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildStayDiscountUpdate, useStayDiscountsQuery } from '../../../queries/rates';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { spacing } from '../../../theme';
import { formatPercentageText } from '../../../utils/amounts';
import {
  createIntegerSchema,
  percentageSchema,
  translateFieldError,
} from '../../../utils/validation';

// Each added tier starts as the first of these whose length is not in use.
const PROPOSED_TIERS = [
  { minNights: '7', pct: '10' },
  { minNights: '14', pct: '15' },
  { minNights: '28', pct: '25' },
  { minNights: '3', pct: '3' },
  { minNights: '5', pct: '5' },
];
const MAX_TIER_COUNT = PROPOSED_TIERS.length;

const tierSchema = z.object({
  minNights: createIntegerSchema(2, MAX_NIGHT_COUNT),
  pct: percentageSchema.refine(
    (pct) => Number(pct) > 0 && Number(pct) < 100,
    translateFieldError('invalidDiscountPct'),
  ),
});

function getFormValues(discounts) {
  const items = discounts.map(({ minNights, pct }) => ({
    minNights: String(minNights),
    pct: formatPercentageText(pct),
  }));
  return { items };
}

export function StayDiscountsScreen() {
  const { t } = useTranslation();
  const discountsQuery = useStayDiscountsQuery();
  return (
    <FormScreen title={t('stayDiscounts.title')} dataUpdatedAt={discountsQuery.dataUpdatedAt}>
      <QueryContent query={discountsQuery} skeleton={<FormSkeleton fieldCount={2} />}>
        {(discounts) => <StayDiscountsForm initialDiscounts={discounts} />}
      </QueryContent>
    </FormScreen>
  );
}

function StayDiscountsForm({ initialDiscounts }) {
  const { t } = useTranslation();
  // Only a conflict that the user has seen replaces the tiers that a save may overwrite.
  const [previousItems, setPreviousItems] = useState(initialDiscounts);
  const { form, mutation, submitForm } = useMutationForm({
    schema: z
      .object({ items: z.array(tierSchema) })
      .transform(({ items }) => ({ items, previousItems })),
    defaultValues: getFormValues(initialDiscounts),
    ...buildStayDiscountUpdate(usePropertyId()),
    onError: (error) => setPreviousItems(error.details?.latestItems ?? previousItems),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const hasConflict = mutation.error?.code === 'version_conflict';

  function addTier() {
    const usedLengths = form.getValues('items').map((item) => item.minNights);
    const tier = PROPOSED_TIERS.find(({ minNights }) => !usedLengths.includes(minNights));
    append(tier, { shouldFocus: false });
  }

  function loadLatestTiers() {
    form.reset(getFormValues(previousItems));
    mutation.reset();
  }

  return (
    <SaveForm
      form={form}
      mutation={mutation}
      submitForm={submitForm}
      successMessage={t('stayDiscounts.saved')}
    >
      {hasConflict && (
        <Notice tint="amber" message={t('stayDiscounts.conflict')}>
          <NoticeButton
            label={t('stayDiscounts.useLatest')}
            color="amber"
            onPress={loadLatestTiers}
          />
        </Notice>
      )}
      {fields.length === 0 ? (
        <EmptyState
          icon="sale-outline"
          title={t('stayDiscounts.emptyTitle')}
          message={t('stayDiscounts.emptyMessage')}
        />
      ) : (
        <Text variant="secondary" color="textSecondary">
          {t('stayDiscounts.message')}
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <TierCard key={id} control={form.control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_TIER_COUNT && (
        <Button label={t('stayDiscounts.add')} icon="plus" variant="tinted" onPress={addTier} />
      )}
    </SaveForm>
  );
}

function TierCard({ control, index, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t('stayDiscounts.position', { position: index + 1 })}>
      <Row gap="xs" style={styles.tier}>
        <Column isFlexible>
          <FieldRow>
            <TextField
              control={control}
              name={`items.${index}.minNights`}
              label={t('stayDiscounts.minNights')}
              inputMode="numeric"
              selectTextOnFocus
            />
            <PercentageField
              control={control}
              name={`items.${index}.pct`}
              label={t('stayDiscounts.pct')}
            />
          </FieldRow>
        </Column>
        <IconButton
          icon="trash-can-outline"
          size={20}
          label={t('stayDiscounts.remove', { position: index + 1 })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tier: { alignItems: 'flex-start' },
  removeButton: { marginTop: 26, marginRight: -spacing.sm },
});
