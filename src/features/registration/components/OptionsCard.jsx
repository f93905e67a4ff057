import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, showToastForError, Switch } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildRegistrationOptionUpdate,
  cacheRegistrationSettings,
} from '../../../queries/registration';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';

export function OptionsCard({ settings }) {
  const { registrationEnabled, account } = settings;
  return (
    <ListCard>
      <OptionRow
        name="registrationEnabled"
        icon="shield-check-outline"
        value={registrationEnabled}
      />
      {registrationEnabled && (
        <OptionRow name="registerAtCheckIn" icon="login" value={account.registerAtCheckIn} />
      )}
    </ListCard>
  );
}

function OptionRow({ name, icon, value }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const propertyId = useCurrentProperty().id;
  const isOffline = useIsOffline();
  const mutation = useWrite({
    ...buildRegistrationOptionUpdate(propertyId, name),
    onSuccess: (settings) => cacheRegistrationSettings(queryClient, propertyId, settings),
    onError: showToastForError,
  });
  const isOn = mutation.isPending ? mutation.variables : value;
  const title = t(`registration.options.${name}.title`);
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={t(`registration.options.${name}.${isOn ? 'on' : 'off'}`)}
      trailing={
        <Switch label={title} value={isOn} disabled={isOffline} onValueChange={mutation.mutate} />
      }
    />
  );
}
