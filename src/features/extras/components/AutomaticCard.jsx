import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Field,
  MultiOptionSheet,
  PickerButton,
  SwitchCard,
} from '../../../components';
import { useChannelsQuery } from '../../../queries/channels';
import { useUnitsQuery } from '../../../queries/units';
import { buildNameOptions } from '../../../utils/options';

/** The fields `isAutomatic`, `unitIds` and `channelIds`. */
export function AutomaticCard({ control }) {
  const { t } = useTranslation();
  const { data: units } = useUnitsQuery();
  const { data: channels } = useChannelsQuery();
  return (
    <SwitchCard
      control={control}
      name="isAutomatic"
      label={t('extras.isAutomatic')}
      hint={t('extras.isAutomaticHint')}
    >
      <SubsetField control={control} name="unitIds" options={buildNameOptions(units)} />
      <SubsetField control={control} name="channelIds" options={buildNameOptions(channels)} />
    </SwitchCard>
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
