import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Button,
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useInvitePreviewQuery } from '../../../queries/team';
import { InviteSummary, InviteSummarySkeleton } from '../components/InviteSummary';
import { JoinActions } from '../components/JoinActions';

export function AcceptInviteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { inviteCode } = route.params;
  const query = useInvitePreviewQuery(inviteCode);

  // A sign-in or sign-out remounts the navigator, which would open the same link again.
  useEffect(() => {
    clearInitialURL();
  }, [route.params]);

  // After a launch from a link, this can be the only screen of its stack.
  function closeScreen() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('acceptInvite.title')} left={<BackButton onPress={closeScreen} />} />
      }
    >
      {query.error?.code === 'invalid_invite_code' ? (
        <EmptyState
          icon="email-alert-outline"
          tint="amber"
          title={t('acceptInvite.invalidTitle')}
          message={t('acceptInvite.invalidMessage')}
        >
          <Button
            label={t('acceptInvite.enterCode')}
            variant="tinted"
            onPress={() => navigation.navigate('JoinProperty')}
          />
        </EmptyState>
      ) : (
        <QueryContent query={query} skeleton={<InviteSummarySkeleton />}>
          {(preview) => (
            <>
              <InviteSummary preview={preview} />
              <JoinActions inviteCode={inviteCode} preview={preview} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
