import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PriceField } from './PriceField';
import { Card, ChipField, QueryContent, SkeletonBlock, TextField } from '../../../../components';
import { useChannelsQuery } from '../../../channels/hooks/useChannelsQuery';

function buildChannelOption(channel) {
  return { value: channel.isDefault ? null : channel.id, label: channel.name };
}

export function BookingFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const channelsQuery = useChannelsQuery();
  const hasBookingNumber = useWatch({
    control,
    compute: (values) => values.channelId !== null || values.externalReference !== '',
  });

  return (
    <Card title={t('reservationForm.booking')}>
      <QueryContent query={channelsQuery} skeleton={<SkeletonBlock height={68} />}>
        {(channels) => (
          <ChipField
            control={control}
            name="channelId"
            label={t('reservationForm.channel')}
            options={channels.map(buildChannelOption)}
          />
        )}
      </QueryContent>
      {hasBookingNumber && (
        <TextField
          control={control}
          name="externalReference"
          label={t('reservationForm.externalReference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <PriceField form={form} />
      <TextField
        control={control}
        name="note"
        label={t('reservationForm.note')}
        placeholder={t('reservationForm.notePlaceholder')}
        multiline
      />
    </Card>
  );
}
