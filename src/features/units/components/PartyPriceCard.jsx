import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  AmountField,
  Card,
  FieldRow,
  ListRow,
  StepperField,
  Switch,
  SwitchField,
} from '../../../components';
import { useUnitGroupsQuery } from '../../../queries/unitGroups';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { formatAmountText } from '../../../utils/amounts';
import { createAmountSchema } from '../../../utils/validation';

const DEFAULT_INCLUDED_GUEST_COUNT = 2;
const PRICE_NAMES = ['extraAdultPrice', 'extraChildPrice'];

/** Returns the fields of this card for the unit form's schema. An empty price means 0. */
export function createPartyPriceFields(currency) {
  const priceSchema = z.preprocess((text) => text.trim() || '0', createAmountSchema(currency));
  return {
    includedGuests: z.number().nullable(),
    extraAdultPrice: priceSchema,
    extraChildPrice: priceSchema,
    applyToGroup: z.boolean(),
  };
}

export function getPartyPriceValues({ includedGuests = null, extraAdultPrice, extraChildPrice }) {
  const formatPriceText = (price) => (Number(price) > 0 ? formatAmountText(price) : '');
  return {
    includedGuests,
    extraAdultPrice: formatPriceText(extraAdultPrice),
    extraChildPrice: formatPriceText(extraChildPrice),
    applyToGroup: false,
  };
}

/** The guests whom the unit's rate includes, and the price of each further one. */
export function PartyPriceCard({ form, unitGroupId }) {
  const { t } = useTranslation();
  const { control } = form;
  const { currency } = useCurrentProperty();
  const maxGuests = useWatch({ control, name: 'maxGuests' });
  const { field, fieldState } = useController({ control, name: 'includedGuests' });
  const isOn = field.value !== null;
  const maxIncludedCount = Math.max(maxGuests - 1, 1);
  if (maxGuests === 1 && !isOn) return null;

  function togglePartyPrices(isTurnedOn) {
    field.onChange(isTurnedOn ? Math.min(DEFAULT_INCLUDED_GUEST_COUNT, maxIncludedCount) : null);
    // A hidden input cannot display a validation error.
    if (!isTurnedOn) PRICE_NAMES.forEach((name) => form.resetField(name));
  }

  const label = t('units.party.title');
  return (
    <Card style={[styles.card, !isOn && styles.collapsedCard]}>
      <ListRow
        title={label}
        subtitle={t('units.party.hint')}
        trailing={<Switch label={label} value={isOn} onValueChange={togglePartyPrices} />}
      />
      {isOn && (
        <>
          <StepperField
            control={control}
            name="includedGuests"
            label={t('units.party.includedGuests')}
            min={1}
            max={maxIncludedCount}
          />
          <FieldRow>
            {PRICE_NAMES.map((name) => (
              <AmountField
                key={name}
                control={control}
                name={name}
                label={t(`units.party.${name}`)}
                hint={t('units.perNight')}
                placeholder="0"
                currency={currency}
              />
            ))}
          </FieldRow>
        </>
      )}
      {unitGroupId && (isOn || fieldState.isDirty) && (
        <GroupSwitch control={control} unitGroupId={unitGroupId} />
      )}
    </Card>
  );
}

function GroupSwitch({ control, unitGroupId }) {
  const { t } = useTranslation();
  const group = useUnitGroupsQuery().data?.items.find(({ id }) => id === unitGroupId);
  if (!group) return null;
  return (
    <SwitchField
      control={control}
      name="applyToGroup"
      label={t('units.party.applyToGroup', { name: group.name })}
      hint={t('bulkEdit.unitCount', { count: group.unitIds.length })}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  collapsedCard: { paddingBottom: spacing.xs },
});
