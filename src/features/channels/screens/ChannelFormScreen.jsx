import { useTranslation } from 'react-i18next';

import {
  Card,
  ChannelMark,
  ChipField,
  DeleteButton,
  FormScreen,
  PercentageField,
  SaveForm,
  SwitchField,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildChannelCreation,
  buildChannelDeletion,
  buildChannelUpdate,
} from '../../../queries/channels';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatPercentageText } from '../../../utils/amounts';
import { channelSchema } from '../channelSchema';

const SITES = ['airbnb', 'booking_com', 'expedia', 'vrbo', 'other'];

/** Edits the route parameter `channel`, or adds a channel without it. */
export function ChannelFormScreen({ route }) {
  const { t } = useTranslation();
  const channel = route.params?.channel;
  const mutationForm = useChannelForm(channel);
  const removal = useWrite(buildChannelDeletion(channel?.id));
  const title = channel ? t('channels.edit') : t('channels.add');

  return (
    <FormScreen title={title}>
      <SaveForm
        {...mutationForm}
        successMessage={t('channels.saved')}
        isDeleted={removal.isSuccess}
      >
        <Card>
          <TextField
            control={mutationForm.form.control}
            name="name"
            label={t('channels.name')}
            placeholder={t('channels.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => mutationForm.form.setFocus('commissionPct')}
          />
          <PercentageField
            control={mutationForm.form.control}
            name="commissionPct"
            label={t('channels.commission')}
            hint={t('channels.commissionHint')}
          />
          {channel && (
            <SwitchField
              control={mutationForm.form.control}
              name="applyToReservations"
              label={t('channels.applyToReservations')}
              hint={t('channels.applyToReservationsHint')}
            />
          )}
        </Card>
        {channel && !channel.isDefault && channel.site !== 'website' && (
          <SiteCard control={mutationForm.form.control} />
        )}
        {channel && !channel.isDefault && (
          <DeleteButton
            label={t('channels.remove.action')}
            question={t('channels.remove.title', { name: channel.name })}
            message={t('channels.remove.message')}
            mutation={removal}
          />
        )}
      </SaveForm>
    </FormScreen>
  );
}

/** The server proposes both fields from a new channel's name, so only an edit shows this card. */
function SiteCard({ control }) {
  const { t } = useTranslation();
  const options = SITES.map((value) => {
    const label = t(`channels.sites.${value}`);
    return {
      value,
      label,
      leading: value !== 'other' && <ChannelMark kind={value} name={label} />,
    };
  });
  return (
    <Card>
      <ChipField control={control} name="site" label={t('channels.site')} options={options} />
      <SwitchField
        control={control}
        name="collectsPayment"
        label={t('channels.collectsPayment')}
        hint={t('channels.collectsPaymentHint')}
      />
    </Card>
  );
}

/** Edits `channel`, or adds a channel if it is undefined. */
function useChannelForm(channel) {
  const propertyId = useCurrentProperty().id;
  return useMutationForm({
    schema: channelSchema,
    defaultValues: {
      name: channel?.name ?? '',
      commissionPct: channel ? formatPercentageText(channel.commissionPct) : '',
      ...(channel && {
        site: channel.site,
        collectsPayment: channel.collectsPayment,
        applyToReservations: false,
      }),
    },
    ...(channel ? buildChannelUpdate(channel.id) : buildChannelCreation(propertyId)),
  });
}
