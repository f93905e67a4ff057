import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChannelMark,
  ChipField,
  DiscardGuard,
  FormLayout,
  getChannelKind,
  Notice,
  PercentageField,
  SelectField,
  SubmitFooter,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildFeedCreation } from '../../../queries/feeds';
import { formatPercentageText } from '../../../utils/amounts';
import { newFeedSchema } from '../feedSchemas';
import { ImportFields } from './ImportFields';

function getChannelDefaults({ site, commissionPct }) {
  return {
    // The steps for Booking.com tell the owner to export booked dates only.
    bookingsOnly: site === 'booking_com',
    commissionPct: Number(commissionPct) ? formatPercentageText(commissionPct) : '',
  };
}

function buildChannelOption(channel) {
  const leading = <ChannelMark kind={getChannelKind(channel)} name={channel.name} />;
  return { value: channel.id, label: channel.name, leading };
}

function isConnected(feeds, unit, channel) {
  return feeds.some((feed) => feed.unitId === unit.id && feed.channelId === channel.id);
}

/** Owners connect one channel unit by unit, so the form continues with a partly connected one. */
function getInitialChannel(channels, units, feeds) {
  const isPartlyConnected = (channel) =>
    units.some((unit) => isConnected(feeds, unit, channel)) &&
    units.some((unit) => !isConnected(feeds, unit, channel));
  return channels.find(isPartlyConnected) ?? channels[0];
}

export function NewFeedForm({ channels, units, feeds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortedChannels = [...channels].sort((first, second) => first.isDefault - second.isDefault);
  const findChannel = (id) => channels.find((channel) => channel.id === id) ?? sortedChannels[0];
  const initialChannel = getInitialChannel(sortedChannels, units, feeds);
  const { form, mutation, submitForm } = useMutationForm({
    schema: newFeedSchema.transform(omitUnchangedCommission),
    defaultValues: {
      channelId: initialChannel.id,
      unitId: units.length === 1 ? units[0].id : null,
      importUrl: '',
      ...getChannelDefaults(initialChannel),
    },
    ...buildFeedCreation(),
  });
  const { control, setValue } = form;
  const channelId = useWatch({ control, name: 'channelId' });
  const channel = findChannel(channelId);
  const { bookingsOnly, commissionPct } = getChannelDefaults(channel);

  useEffect(() => {
    setValue('bookingsOnly', bookingsOnly);
    setValue('commissionPct', commissionPct);
  }, [channelId, bookingsOnly, commissionPct, setValue]);

  function omitUnchangedCommission(values) {
    const storedPct = findChannel(values.channelId).commissionPct;
    const isUnchanged = Number(values.commissionPct) === Number(storedPct);
    return isUnchanged ? { ...values, commissionPct: undefined } : values;
  }

  function buildUnitOption(unit) {
    const description = isConnected(feeds, unit, channel) ? t('feeds.form.unitConnected') : '';
    return { value: unit.id, label: unit.name, description };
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
          options={sortedChannels.map(buildChannelOption)}
        />
        {channel.site === 'booking_com' && (
          <Notice
            tint="blue"
            title={t('feeds.form.singleUnitTitle')}
            message={t('feeds.form.singleUnitMessage')}
          />
        )}
        <SelectField
          control={control}
          name="unitId"
          label={t('feeds.form.unit')}
          placeholder={t('feeds.form.unitPlaceholder')}
          options={units.map(buildUnitOption)}
        />
        {!channel.isDefault && (
          <PercentageField
            control={control}
            name="commissionPct"
            label={t('channels.commission')}
            hint={t('feeds.form.commissionHint', { channelName: channel.name })}
          />
        )}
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
