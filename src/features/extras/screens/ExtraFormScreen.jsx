import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  AmountField,
  Card,
  ChipField,
  DeleteButton,
  Field,
  FormScreen,
  IconTile,
  Row,
  SaveForm,
  SwitchField,
  TextField,
  Touchable,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import { buildExtraCreation, buildExtraDeletion, buildExtraUpdate } from '../../../queries/extras';
import { useCurrentProperty } from '../../../session/currentProperty';
import { sizes, spacing } from '../../../theme';
import { formatAmountText, formatPercentageText } from '../../../utils/amounts';
import {
  choiceSchema,
  createAmountSchema,
  createRequiredTextSchema,
  percentageSchema,
} from '../../../utils/validation';
import { AccountingCard } from '../components/AccountingCard';
import { AutomaticCard } from '../components/AutomaticCard';
import { ICON_NAMES, PER_GUEST_UNITS, PRICING_UNITS } from '../extraOptions';

const NEW_EXTRA_VALUES = {
  name: '',
  icon: 'tag',
  price: '',
  vatPct: '',
  pricingUnit: 'per_item',
  countsChildren: true,
  category: 'other',
  isAutomatic: false,
  unitIds: null,
  channelIds: null,
};

function createExtraSchema(currency) {
  return z.object({
    name: createRequiredTextSchema(),
    icon: choiceSchema,
    price: createAmountSchema(currency),
    vatPct: percentageSchema,
    pricingUnit: choiceSchema,
    countsChildren: z.boolean(),
    category: choiceSchema,
    isAutomatic: z.boolean(),
    unitIds: z.array(z.string()).nullable(),
    channelIds: z.array(z.string()).nullable(),
  });
}

function getStoredValues(extra) {
  return {
    ...extra,
    price: formatAmountText(extra.price),
    vatPct: formatPercentageText(extra.vatPct),
  };
}

/** Edits the route parameter `extra`. Without it, adds one, starting from the values `prefill`. */
export function ExtraFormScreen({ route }) {
  const { t } = useTranslation();
  const { extra, prefill } = route.params ?? {};
  const { id: propertyId, currency } = useCurrentProperty();
  const mutationForm = useMutationForm({
    schema: createExtraSchema(currency),
    defaultValues: extra ? getStoredValues(extra) : { ...NEW_EXTRA_VALUES, ...prefill },
    ...(extra ? buildExtraUpdate(extra.id) : buildExtraCreation(propertyId)),
  });
  const deletion = useWrite(buildExtraDeletion(extra?.id));
  const { control, setFocus } = mutationForm.form;

  return (
    <FormScreen title={extra ? t('extras.edit') : t('extras.add')}>
      <SaveForm {...mutationForm} successMessage={t('extras.saved')} isDeleted={deletion.isSuccess}>
        <Card>
          <TextField
            control={control}
            name="name"
            label={t('extras.name')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('price')}
          />
          <AmountField
            control={control}
            name="price"
            label={t('extras.price')}
            hint={extra && t('extras.priceHint')}
            currency={currency}
            autoFocus={Boolean(prefill)}
          />
          <PricingUnitFields control={control} />
        </Card>
        <AutomaticCard control={control} />
        <AccountingCard control={control} />
        <IconCard control={control} />
        {extra && (
          <DeleteButton
            label={t('extras.remove')}
            question={t('extras.removeQuestion', { name: extra.name })}
            message={t('extras.removeMessage')}
            mutation={deletion}
          />
        )}
      </SaveForm>
    </FormScreen>
  );
}

function PricingUnitFields({ control }) {
  const { t } = useTranslation();
  const pricingUnit = useWatch({ control, name: 'pricingUnit' });
  return (
    <>
      <ChipField
        control={control}
        name="pricingUnit"
        label={t('extras.pricingUnit')}
        options={PRICING_UNITS.map((value) => ({
          value,
          label: t(`extras.pricingUnits.${value}`),
        }))}
      />
      {PER_GUEST_UNITS.includes(pricingUnit) && (
        <SwitchField control={control} name="countsChildren" label={t('extras.countsChildren')} />
      )}
    </>
  );
}

function IconCard({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'icon' });
  return (
    <Card>
      <Field label={t('extras.icon')}>
        <Row role="radiogroup" aria-label={t('extras.icon')} isWrapping style={styles.icons}>
          {Object.entries(ICON_NAMES).map(([icon, iconName]) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={t(`extras.icons.${icon}`)}
              aria-checked={icon === field.value}
              onPress={() => field.onChange(icon)}
            >
              <IconTile
                icon={iconName}
                size={sizes.touchTarget}
                tint={icon === field.value ? 'green' : 'grey'}
                isRound={icon === field.value}
              />
            </Touchable>
          ))}
        </Row>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({ icons: { rowGap: spacing.sm } });
