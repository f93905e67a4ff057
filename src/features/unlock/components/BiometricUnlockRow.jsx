import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Switch } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useBiometricsAvailability } from '../../../queries/device';
import { useUnlockSettings } from '../../../stores/sessionStore';
import { BIOMETRICS_ICON, changeBiometricUnlock } from '../biometricPrompt';

export function BiometricUnlockRow() {
  const { t } = useTranslation();
  const { biometrics } = useDeviceServices();
  const availability = useBiometricsAvailability();
  const isEnabled = useUnlockSettings()?.isEnabled ?? false;
  const isAvailable = availability === 'available';
  return (
    <ListRow
      leading={<IconTile icon={BIOMETRICS_ICON} />}
      title={t('unlock.setting')}
      subtitle={availability && !isAvailable && t(`unlock.unavailable.${availability}`)}
      trailing={
        <Switch
          label={t('unlock.setting')}
          value={isEnabled}
          disabled={!isAvailable && !isEnabled}
          onValueChange={(value) => changeBiometricUnlock(biometrics, value)}
        />
      }
    />
  );
}
