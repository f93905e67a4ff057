import { useTranslation } from 'react-i18next';

import { PreferenceToggleRow, ToggleRow } from './ToggleRow';
import { Notice, SettingsGroup } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { useIsOwner } from '../../properties/hooks/useCurrentProperty';
import { getKindOptions } from '../notificationKinds';

const RESERVATION_KINDS = ['new', 'modified', 'cancelled', 'arrival_today', 'import_summary'];
const STAFF_PROBLEM_KINDS = ['double_booking'];
const OWNER_PROBLEM_KINDS = [
  ...STAFF_PROBLEM_KINDS,
  'feed_failing',
  'feed_empty',
  'registration_stopped',
];

export function PreferenceGroups({ preferences }) {
  const { t } = useTranslation();
  const { foregroundService } = useDeviceServices().pushService;
  const staysConnected = usePreferencesStore((state) => state.staysConnected);
  const problemKinds = useIsOwner() ? OWNER_PROBLEM_KINDS : STAFF_PROBLEM_KINDS;

  function renderKindRow(kind) {
    const { icon, tint } = getKindOptions(kind);
    return (
      <PreferenceToggleRow
        key={kind}
        icon={icon}
        tint={tint}
        title={t(`notifications.kinds.${kind}.setting`)}
        value={preferences.kinds[kind]}
        buildUpdate={(isEnabled) => ({ kinds: { [kind]: isEnabled } })}
      />
    );
  }

  return (
    <>
      <SettingsGroup title={t('notifications.settings.reservations')}>
        {RESERVATION_KINDS.map(renderKindRow)}
      </SettingsGroup>
      <SettingsGroup title={t('notifications.settings.problems')}>
        {problemKinds.map(renderKindRow)}
      </SettingsGroup>
      <SettingsGroup title={t('notifications.settings.whenClosed')}>
        <PreferenceToggleRow
          icon="email-outline"
          title={t('notifications.settings.mailFallback')}
          subtitle={t('notifications.settings.mailFallbackHint')}
          value={preferences.mailFallback}
          buildUpdate={(mailFallback) => ({ mailFallback })}
        />
        {foregroundService && (
          <ToggleRow
            icon="access-point"
            title={t('notifications.settings.stayConnected')}
            subtitle={t('notifications.settings.stayConnectedHint')}
            value={staysConnected}
            onValueChange={(value) => usePreferencesStore.setState({ staysConnected: value })}
          />
        )}
      </SettingsGroup>
      {!foregroundService && <Notice tint="blue" message={t('notifications.settings.iosDelay')} />}
    </>
  );
}
