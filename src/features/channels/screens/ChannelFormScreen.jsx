import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ErrorNotice,
  FormScreen,
  Icon,
  SaveForm,
  TextField,
} from '../../../components';
import { useChannelForm } from '../hooks/useChannelForm';
import { useChannelRemoval } from '../hooks/useChannelRemoval';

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
        </Card>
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
