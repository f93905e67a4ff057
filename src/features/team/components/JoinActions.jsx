import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, ErrorNotice, Text } from '../../../components';
import { useCurrentUser } from '../../../stores/sessionStore';
import { useAcceptInvite } from '../hooks/useAcceptInvite';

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
