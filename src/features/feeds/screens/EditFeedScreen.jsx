import { useTranslation } from 'react-i18next';

import { FormScreen, SaveForm } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildFeedUpdate } from '../../../queries/feeds';
import { ImportFields } from '../components/ImportFields';
import { importSchema } from '../feedSchemas';

/** The server never returns the stored address, so an empty field keeps it. */
export function EditFeedScreen({ route }) {
  const { t } = useTranslation();
  const { feedId, unitName, channelName, channelSite, importHost, bookingsOnly } = route.params;
  const editor = useMutationForm({
    schema: importSchema,
    defaultValues: { importUrl: '', bookingsOnly },
    ...buildFeedUpdate(feedId),
  });
  const hint = importHost
    ? t('feeds.form.storedAddressHint', { importHost })
    : t('feeds.form.newAddressHint');

  return (
    <FormScreen title={t('feeds.form.address')} subtitle={unitName}>
      <SaveForm {...editor} successMessage={t('feeds.form.saved')}>
        <ImportFields form={editor.form} channelName={channelName} site={channelSite} hint={hint} />
      </SaveForm>
    </FormScreen>
  );
}
