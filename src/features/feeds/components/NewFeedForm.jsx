import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ImportFields } from './ImportFields';
import {
  Card,
  ChipField,
  DiscardGuard,
  FormLayout,
  SelectField,
  SubmitFooter,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { createFeed } from '../../../services/feeds';
import { buildNameOptions } from '../../../utils/options';
import { newFeedSchema } from '../feedSchemas';
import { hasBookingsOnlyOption } from '../sites';

export function NewFeedForm({ channels, units }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortedChannels = [...channels].sort((first, second) => first.isDefault - second.isDefault);
  const findChannel = (id) => channels.find((channel) => channel.id === id) ?? sortedChannels[0];
  const { form, mutation, submitForm } = useMutationForm({
    schema: newFeedSchema,
    defaultValues: {
      channelId: sortedChannels[0].id,
      unitId: units.length === 1 ? units[0].id : null,
      importUrl: '',
      bookingsOnly: false,
    },
    mutationFn: connectUnit,
  });
  const { control } = form;
  const channelId = useWatch({ control, name: 'channelId' });
  const channel = findChannel(channelId);

  function connectUnit(values, idempotencyKey) {
    // The switch keeps its value while another channel hides it.
    const bookingsOnly =
      values.bookingsOnly && hasBookingsOnlyOption(findChannel(values.channelId).name);
    return createFeed({ ...values, bookingsOnly }, idempotencyKey);
  }

  useAfterSuccess(mutation, (feed) => navigation.replace('Feed', { feedId: feed.id }));

  return (
    <FormLayout
      footer={
        <SubmitFooter label={t('feeds.form.connect')} mutation={mutation} onPress={submitForm} />
      }
    >
      <DiscardGuard control={control} isSaved={mutation.isSuccess} />
      <Card>
        <ChipField
          control={control}
          name="channelId"
          label={t('feeds.form.channel')}
          options={buildNameOptions(sortedChannels)}
        />
        <SelectField
          control={control}
          name="unitId"
          label={t('feeds.form.unit')}
          placeholder={t('feeds.form.unitPlaceholder')}
          options={buildNameOptions(units)}
        />
      </Card>
      <ImportFields form={form} channelName={channel.name} hint={t('feeds.form.newAddressHint')} />
    </FormLayout>
  );
}
