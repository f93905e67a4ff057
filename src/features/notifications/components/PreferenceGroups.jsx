import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListRow,
  Notice,
  NoticeButton,
  SettingsGroup,
  Switch,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useIsBatteryOptimized } from '../../../queries/device';
import { useToggleMutation } from '../../../queries/notifications';
import { hasPermission, useCurrentProperty } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { getKindOptions } from '../notificationKinds';

const RESERVATION_KINDS = [
  'new',
  'modified',
  'cancelled',
  'arrival_today',
  'online_check_in',
  'option_ending',
  'option_ended',
  'import_summary',
];

const PERMISSIONS_BY_PROBLEM_KIND = {
  double_booking: 'view_reservations',
  message_failed: 'edit_reservations',
  feed_failing: 'manage_channels',
  feed_empty: 'manage_channels',
  registration_stopped: 'manage_registration',
};

export function PreferenceGroups({ preferences }) {
  const { t } = useTranslation();
  const { foregroundService } = useDeviceServices().pushService;
  const staysConnected = usePreferencesStore((state) => state.staysConnected);
  const property = useCurrentProperty();
  const problemKinds = Object.keys(PERMISSIONS_BY_PROBLEM_KIND).filter((kind) =>
    hasPermission(property, PERMISSIONS_BY_PROBLEM_KIND[kind]),
  );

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
      {foregroundService && staysConnected && <BatteryOptimizationNotice />}
      {!foregroundService && <Notice tint="blue" message={t('notifications.settings.iosDelay')} />}
    </>
  );
}

function BatteryOptimizationNotice() {
  const { t } = useTranslation();
  const { foregroundService } = useDeviceServices().pushService;
  const isBatteryOptimized = useIsBatteryOptimized();
  if (!isBatteryOptimized) return null;
  return (
    <Notice
      tint="amber"
      icon="battery-alert-variant-outline"
      message={t('notifications.settings.batteryHint')}
    >
      <NoticeButton
        label={t('notifications.settings.openBatterySettings')}
        color="amber"
        onPress={() => foregroundService.openBatterySettings()}
      />
    </Notice>
  );
}

function ToggleRow({ icon, tint, title, subtitle, ...switchProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      subtitle={subtitle}
      trailing={<Switch label={title} {...switchProps} />}
    />
  );
}

/** A toggle that the server stores. It moves at once, and moves back if saving fails. */
function PreferenceToggleRow({ value, buildUpdate, ...props }) {
  const isOffline = useIsOffline();
  const mutation = useToggleMutation(buildUpdate);
  return (
    <ToggleRow
      value={mutation.isPending ? mutation.variables : value}
      disabled={isOffline}
      onValueChange={(isEnabled) => mutation.mutate(isEnabled)}
      {...props}
    />
  );
}
