import { useScrollToTop } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListCard,
  ListRow,
  PrivacyPolicyLink,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { usePropertiesQuery } from '../../../queries/properties';
import { useHasPermission } from '../../../session/currentProperty';
import { confirmSignOut } from '../../auth/confirmSignOut';
import { AccountCard } from '../components/AccountCard';
import { PhoneGroup } from '../components/PhoneGroup';
import { MemberGroup, OwnerGroups } from '../components/PropertyGroups';

export function SettingsScreen() {
  const { t } = useTranslation();
  const canManageProperty = useHasPermission('manage_property');
  const propertiesQuery = usePropertiesQuery();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  useRefetchOnFocus(propertiesQuery);
  return (
    <Screen
      header={<ScreenHeader title={t('tabs.settings')} />}
      dataUpdatedAt={propertiesQuery.dataUpdatedAt}
    >
      <ScreenScrollView ref={scrollViewRef}>
        <AccountCard />
        {canManageProperty ? <OwnerGroups /> : <MemberGroup />}
        <PhoneGroup />
        <ListCard>
          <ListRow
            leading={<IconTile icon="logout" tint="red" />}
            title={t('auth.signOut.action')}
            titleColor="danger"
            trailing={null}
            onPress={confirmSignOut}
          />
        </ListCard>
        <PrivacyPolicyLink />
        <Text variant="caption" color="textMuted" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
