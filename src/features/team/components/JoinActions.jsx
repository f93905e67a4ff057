import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, ErrorNotice, showSuccessToast, Text } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { cacheNewProperty } from '../../../queries/properties';
import { buildInviteAcceptance, clearReceivedInvite } from '../../../queries/team';
import { useCurrentProperty } from '../../../session/currentProperty';
import { selectProperty } from '../../../stores/preferencesStore';
import { useCurrentUser } from '../../../stores/sessionStore';

export function JoinActions({ inviteCode, preview }) {
  const user = useCurrentUser();
  return user ? (
    <SignedInActions inviteCode={inviteCode} user={user} />
  ) : (
    <SignedOutActions invite={{ ...preview, inviteCode }} />
  );
}

function SignedInActions({ inviteCode, user }) {
  const { t } = useTranslation();
  const mutation = useAcceptInvite();
  return (
    <BottomBar>
      <ErrorNotice error={mutation.error} />
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('acceptInvite.signedInAs', { email: user.email })}
      </Text>
      <Button
        label={t('acceptInvite.submit')}
        requiresConnection
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(inviteCode)}
      />
    </BottomBar>
  );
}

function SignedOutActions({ invite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button label={t('acceptInvite.signUp')} onPress={() => navigation.push('SignUp', invite)} />
      <Button
        label={t('acceptInvite.signIn')}
        variant="tinted"
        onPress={() => navigation.push('SignIn', invite)}
      />
    </BottomBar>
  );
}

/** A mutation that takes an invite code and ends on the Dashboard of the joined property. */
function useAcceptInvite() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const previousProperty = useCurrentProperty();

  return useWrite({
    ...buildInviteAcceptance(),
    onSuccess(property) {
      clearReceivedInvite(queryClient);
      cacheNewProperty(queryClient, property);
      selectProperty(property.id);
      // For a first property, RootNavigator replaces the stack itself.
      if (previousProperty) navigation.reset({ routes: [{ name: 'Tabs' }] });
      showSuccessToast(t('acceptInvite.joined', { propertyName: property.name }));
    },
  });
}
