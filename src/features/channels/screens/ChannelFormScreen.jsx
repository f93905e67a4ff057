import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CloseButton,
  ErrorNotice,
  Icon,
  Screen,
  ScreenHeader,
  TextField,
} from '../../../components';
import { SettingsForm } from '../../settings/components/SettingsForm';
import { useChannelForm } from '../hooks/useChannelForm';
import { useChannelRemoval } from '../hooks/useChannelRemoval';

/** Edits the route parameter `channel`, or adds a channel without it. */
export function ChannelFormScreen({ route }) {
  const { t } = useTranslation();
  const channel = route.params?.channel;
  const editor = useChannelForm(channel);
  const { removal, confirmRemoval } = useChannelRemoval(channel);
  const title = channel ? t('channels.edit') : t('channels.add');

  return (
    <Screen header={<ScreenHeader title={title} left={<CloseButton />} />}>
      <SettingsForm {...editor} successMessage={t('channels.saved')} isDeleted={removal.isSuccess}>
        <Card>
          <TextField
            control={editor.form.control}
            name="name"
            label={t('channels.name')}
            placeholder={t('channels.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => editor.form.setFocus('commissionPct')}
          />
          <TextField
            control={editor.form.control}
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
      </SettingsForm>
    </Screen>
  );
}
