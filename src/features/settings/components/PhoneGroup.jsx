import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from '../../../components';
import { SUPPORTED_LANGUAGES } from '../../../i18n';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { NotificationSettingsRow } from '../../notifications/components/NotificationSettingsRow';
import { BiometricUnlockRow } from '../../unlock/components/BiometricUnlockRow';
import { changeAppearance, changeLanguage } from '../preferences';

export function PhoneGroup() {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((state) => state.appearance);
  const language = usePreferencesStore((state) => state.language);
  const description = t('settings.followsPhone');
  return (
    <SettingsGroup title={t('settings.thisPhone')}>
      <NotificationSettingsRow />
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
