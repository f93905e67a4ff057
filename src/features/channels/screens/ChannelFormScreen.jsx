import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipField,
  ErrorNotice,
  FormScreen,
  Icon,
  ListRow,
  SaveForm,
  Switch,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildChannelCreation, buildChannelUpdate } from '../../../queries/channels';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatAmountText } from '../../../utils/amounts';
import { channelSchema } from '../channelSchema';
import { useChannelRemoval } from '../hooks/useChannelRemoval';

const SITES = ['airbnb', 'booking_com', 'expedia', 'vrbo', 'other'];

/** Edits the route parameter `channel`, or adds a channel without it. */
export function ChannelFormScreen({ route }) {
  const { t } = useTranslation();
  const channel = route.params?.channel;
  const mutationForm = useChannelForm(channel);
  const { removal, confirmRemoval } = useChannelRemoval(channel);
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
          <TextField
            control={mutationForm.form.control}
            name="commissionPct"
            label={t('channels.commission')}
            hint={t('channels.commissionHint')}
            placeholder="0"
            inputMode="decimal"
            selectTextOnFocus
            trailing={<Icon name="percent-outline" size={18} color="textMuted" />}
          />
          {channel && <ApplyToReservationsRow control={mutationForm.form.control} />}
        </Card>
        {channel && !channel.isDefault && <SiteCard control={mutationForm.form.control} />}
        <ErrorNotice error={removal.error} />
        {channel && !channel.isDefault && (
          <Button
            label={t('channels.remove.action')}
            icon="trash-can-outline"
            variant="dangerTinted"
            requiresConnection
            isLoading={removal.isPending}
            onPress={confirmRemoval}
          />
        )}
      </SaveForm>
    </FormScreen>
  );
}

function ApplyToReservationsRow({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'applyToReservations' });
  const label = t('channels.applyToReservations');
  return (
    <ListRow
      title={label}
      subtitle={t('channels.applyToReservationsHint')}
      trailing={<Switch label={label} value={field.value} onValueChange={field.onChange} />}
    />
  );
}

/** The server proposes `site` from a new channel's name, so only an edit shows this card. */
function SiteCard({ control }) {
  const { t } = useTranslation();
  const options = SITES.map((value) => ({ value, label: t(`channels.sites.${value}`) }));
  return (
    <Card>
      <ChipField control={control} name="site" label={t('channels.site')} options={options} />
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
      commissionPct: channel ? formatAmountText(String(Number(channel.commissionPct))) : '',
      ...(channel && { site: channel.site, applyToReservations: false }),
    },
    ...(channel ? buildChannelUpdate(channel.id) : buildChannelCreation(propertyId)),
  });
}
