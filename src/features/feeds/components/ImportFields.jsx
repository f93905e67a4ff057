import { getStringAsync } from 'expo-clipboard';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SiteSteps } from './SiteSteps';
import { Card, ListRow, Switch, TextButton, TextField } from '../../../components';

// The other sites' titles tell a booking from a closure.
const AMBIGUOUS_SITES = ['booking_com', 'other'];

export function ImportFields({ form, channelName, site, hint }) {
  const { t } = useTranslation();
  const { field: bookingsOnly } = useController({ control: form.control, name: 'bookingsOnly' });

  async function pasteAddress() {
    const text = await getStringAsync();
    if (text) form.setValue('importUrl', text.trim(), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card title={t('feeds.import.title', { channelName })}>
      <SiteSteps site={site} direction="import" />
      <TextField
        control={form.control}
        name="importUrl"
        label={t('feeds.form.address')}
        hint={hint}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={<TextButton label={t('feeds.form.paste')} onPress={pasteAddress} />}
      />
      {AMBIGUOUS_SITES.includes(site) && (
        <ListRow
          title={t('feeds.form.bookingsOnly')}
          subtitle={t(`feeds.form.bookingsOnlyHint.${site}`)}
          trailing={
            <Switch
              label={t('feeds.form.bookingsOnly')}
              value={bookingsOnly.value}
              onValueChange={bookingsOnly.onChange}
            />
          }
        />
      )}
    </Card>
  );
}
