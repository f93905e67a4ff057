import { useScrollToTop } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { confirmSignOut } from '../../auth/confirmSignOut';
import { useIsOwner } from '../../properties/hooks/useCurrentProperty';
import { usePropertiesQuery } from '../../properties/hooks/usePropertiesQuery';
import { AccountCard } from '../components/AccountCard';
import { OwnerGroup } from '../components/OwnerGroup';
import { PhoneGroup } from '../components/PhoneGroup';
import { StaffGroup } from '../components/StaffGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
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
        {isOwner ? <OwnerGroup /> : <StaffGroup />}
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
        <Text variant="caption" color="textMuted" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
