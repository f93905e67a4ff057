import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  Field,
  MultiOptionSheet,
  PickerButton,
  SwitchField,
} from '../../../components';
import { useChannelsQuery } from '../../../queries/channels';
import { useUnitsQuery } from '../../../queries/units';
import { spacing } from '../../../theme';
import { buildNameOptions } from '../../../utils/options';

/** The fields `isAutomatic`, `unitIds` and `channelIds`. */
export function AutomaticCard({ control }) {
  const { t } = useTranslation();
  const isAutomatic = useWatch({ control, name: 'isAutomatic' });
  const { data: units } = useUnitsQuery();
  const { data: channels } = useChannelsQuery();
  return (
    <Card style={[styles.card, !isAutomatic && styles.collapsedCard]}>
      <SwitchField
        control={control}
        name="isAutomatic"
        label={t('extras.isAutomatic')}
        hint={t('extras.isAutomaticHint')}
      />
      {isAutomatic && (
        <>
          <SubsetField control={control} name="unitIds" options={buildNameOptions(units)} />
          <SubsetField control={control} name="channelIds" options={buildNameOptions(channels)} />
        </>
      )}
    </Card>
  );
}

/** Picks some of `options`. Null, which an empty selection gives, means all, also later ones. */
function SubsetField({ control, name, options }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const label = t(`extras.subsets.${name}.label`);
  const chosenLabels = options
    .filter(({ value }) => field.value?.includes(value))
    .map((option) => option.label);

  function chooseAll() {
    field.onChange(null);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={fieldState.error}>
      <PickerButton
        label={label}
        text={field.value ? chosenLabels.join(', ') : t(`extras.subsets.${name}.all`)}
        onPress={() => setIsOpen(true)}
      />
      <MultiOptionSheet
        title={label}
        options={options}
        values={field.value ?? []}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={(values) => field.onChange(values.length > 0 ? values : null)}
        footer={
          <ButtonRow>
            <Button label={t(`extras.subsets.${name}.all`)} variant="neutral" onPress={chooseAll} />
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          </ButtonRow>
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  collapsedCard: { paddingBottom: spacing.xs },
});
