import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipField,
  QueryContent,
  SelectField,
  SkeletonBlock,
  TextField,
} from '../../../../components';
import { useChannelsQuery } from '../../../../queries/channels';
import { buildNameOptions, buildTimeOptions } from '../../../../utils/options';

export function BookingFields({ form, priceField }) {
  const { t } = useTranslation();
  const { control } = form;
  const channelsQuery = useChannelsQuery();
  const [channelId, externalReference] = useWatch({
    control,
    name: ['channelId', 'externalReference'],
  });
  const hasBookingNumber =
    channelsQuery.data?.some((channel) => channel.id === channelId && !channel.isDefault) ||
    externalReference !== '' ||
    form.formState.defaultValues.externalReference !== '';

  return (
    <Card title={t('reservationForm.booking')}>
      <QueryContent query={channelsQuery} skeleton={<SkeletonBlock height={68} />}>
        {(channels) => (
          <ChipField
            control={control}
            name="channelId"
            label={t('reservationForm.channel')}
            options={buildNameOptions(channels)}
            fallbackValue={channels.find((channel) => channel.isDefault).id}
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
      {priceField}
      <ArrivalTimeField control={control} />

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

// Most guests arrive in the afternoon.
const FIRST_LISTED_HOUR = 12;

function ArrivalTimeField({ control }) {
  const { t } = useTranslation();
  const options = useMemo(
    () => [
      { value: null, label: t('reservationForm.notKnown') },
      ...buildTimeOptions(FIRST_LISTED_HOUR),
    ],
    [t],
  );
  return (
    <SelectField
      control={control}
      name="arrivalTime"
      label={t('reservationForm.arrivalTime')}
      placeholder={t('payments.optional')}
      options={options}
    />
  );
}
