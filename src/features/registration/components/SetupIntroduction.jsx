import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomBar,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  ScreenScrollView,
  SettingsGroup,
} from '../../../components';

const REQUIREMENTS = [
  { name: 'account', icon: 'account-key-outline', tint: 'blue' },
  { name: 'certificate', icon: 'certificate-outline', tint: 'purple' },
  { name: 'facility', icon: 'home-city-outline', tint: 'green' },
  { name: 'taxRate', icon: 'cash-multiple', tint: 'amber' },
];

export function SetupIntroduction({ taxValidFrom }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenScrollView>
        <View>
          <EmptyState
            icon="shield-check-outline"
            title={t('registration.setup.title')}
            message={t('registration.setup.message')}
          />
        </View>
        <SettingsGroup title={t('registration.setup.requirements')}>
          {REQUIREMENTS.map(({ name, icon, tint }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tint={tint} />}
              title={t(`registration.setup.${name}.name`)}
              subtitle={t(`registration.setup.${name}.description`)}
            />
          ))}
        </SettingsGroup>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={t('registration.setup.start')}
          requiresConnection
          onPress={() =>
            navigation.navigate('RegistrationAccountForm', { account: null, taxValidFrom })
          }
        />
      </BottomBar>
    </>
  );
}
