import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
import { buildFeedCreation } from '../../../queries/feeds';
import { buildNameOptions } from '../../../utils/options';
import { hasBookingsOnlyOption, newFeedSchema } from '../feedSchemas';
import { ImportFields } from './ImportFields';

export function NewFeedForm({ channels, units }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortedChannels = [...channels].sort((first, second) => first.isDefault - second.isDefault);
  const findChannel = (id) => channels.find((channel) => channel.id === id) ?? sortedChannels[0];
  const { form, mutation, submitForm } = useMutationForm({
    schema: newFeedSchema.transform(clearHiddenSwitch),
    defaultValues: {
      channelId: sortedChannels[0].id,
      unitId: units.length === 1 ? units[0].id : null,
      importUrl: '',
      bookingsOnly: false,
    },
    ...buildFeedCreation(),
  });
  const { control } = form;
  const channelId = useWatch({ control, name: 'channelId' });
  const channel = findChannel(channelId);

  function clearHiddenSwitch(values) {
    // `bookingsOnly` keeps its value while the selected channel hides its switch.
    const bookingsOnly =
      values.bookingsOnly && hasBookingsOnlyOption(findChannel(values.channelId).site);
    return { ...values, bookingsOnly };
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
      <ImportFields
        form={form}
        channelName={channel.name}
        site={channel.site}
        hint={t('feeds.form.newAddressHint')}
      />
    </FormLayout>
  );
}
