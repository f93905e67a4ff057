import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Button,
  Card,
  ErrorNotice,
  FormLayout,
  Screen,
  ScreenHeader,
  TextButton,
  TextField,
} from '../../../components';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { SetupStepHeading } from '../../properties/components/SetupStepHeading';
import { useInviteCodeForm } from '../hooks/useInviteForms';

/** For an invited user who has no property, this is the first screen instead of Property setup. */
export function JoinPropertyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useInviteCodeForm();
  const isFirstScreen = useNavigationState((state) => state.routes[0].key === route.key);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('joinProperty.title')}
          left={!isFirstScreen && <BackButton />}
          right={isFirstScreen && <SignOutButton />}
        />
      }
    >
      <FormLayout
        footer={
          <Button
            label={t('joinProperty.submit')}
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        }
      >
        <SetupStepHeading
          icon="email-open-outline"
          title={t(isFirstScreen ? 'joinProperty.invitedHeading' : 'joinProperty.heading')}
          message={t('joinProperty.message')}
        />
        <Card>
          <TextField
            control={form.control}
            name="inviteCode"
            label={t('team.code.label')}
            placeholder={t('joinProperty.placeholder')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <ErrorNotice error={mutation.error} />
        </Card>
        {isFirstScreen && (
          <TextButton
            label={t('joinProperty.setUpProperty')}
            onPress={() => navigation.replace('PropertySetup')}
          />
        )}
      </FormLayout>
    </Screen>
  );
}
