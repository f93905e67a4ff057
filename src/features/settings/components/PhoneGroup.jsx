import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from './SettingsRow';
import { IconTile, ListRow, OptionSheet, SettingsGroup } from '../../../components';
import { SUPPORTED_LANGUAGES } from '../../../i18n';
import { useNotificationPermission } from '../../../queries/device';
import { usePropertiesQuery } from '../../../queries/properties';
import { hasPermission, useCurrentProperty } from '../../../session/currentProperty';
import { changeAppearance, changeLanguage } from '../../../stores/preferences';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { BiometricUnlockRow } from '../../unlock/components/BiometricUnlockRow';

export function PhoneGroup() {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((state) => state.appearance);
  const language = usePreferencesStore((state) => state.language);
  const { data: properties = [] } = usePropertiesQuery();
  const receivesNotifications = [useCurrentProperty(), ...properties].some((property) =>
    hasPermission(property, 'view_reservations'),
  );
  const description = t('settings.followsPhone');
  return (
    <SettingsGroup title={t('settings.thisPhone')}>
      {receivesNotifications && <NotificationSettingsRow />}
      <BiometricUnlockRow />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        options={[
          { value: 'system', label: t('settings.appearances.system'), description },
          { value: 'light', label: t('settings.appearances.light') },
          { value: 'dark', label: t('settings.appearances.dark') },
        ]}
        value={appearance}
        onChange={changeAppearance}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.systemLanguage'), description },
          ...SUPPORTED_LANGUAGES.map((code) => ({
            value: code,
            label: t('languageName', { lng: code }),
          })),
        ]}
        value={language}
        onChange={changeLanguage}
      />
    </SettingsGroup>
  );
}

/** A row that shows the selected one of `options`, and opens a sheet to select another. */
function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

function NotificationSettingsRow() {
  const { t } = useTranslation();
  const { permission } = useNotificationPermission();
  const status = permission === 'granted' ? 'on' : 'off';
  return (
    <SettingsRow
      icon="bell-outline"
      title={t('notifications.settings.title')}
      value={permission && t(`notifications.settings.${status}`)}
      screenName="NotificationSettings"
    />
  );
}
