import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomBar,
  Button,
  Card,
  CloseButton,
  DiscardGuard,
  EmailField,
  EmptyState,
  ErrorNotice,
  FormLayout,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../../components';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { InviteCodePanel } from '../components/InviteCodePanel';
import { RoleOptions } from '../components/RoleOptions';
import { useNewInviteForm } from '../hooks/useInviteForms';

export function NewInviteScreen({ navigation }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const { form, mutation, submitForm } = useNewInviteForm();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('newInvite.title')}
          subtitle={property.name}
          left={<CloseButton />}
        />
      }
    >
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      {mutation.isSuccess ? (
        <SentInvite invite={mutation.data} onDone={navigation.goBack} />
      ) : (
        <InviteForm control={form.control} mutation={mutation} onSubmit={submitForm} />
      )}
    </Screen>
  );
}

function InviteForm({ control, mutation, onSubmit }) {
  const { t } = useTranslation();
  return (
    <FormLayout
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('newInvite.submit')}
            requiresConnection
            isLoading={mutation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Card>
        <EmailField
          control={control}
          name="email"
          label={t('auth.email')}
          hint={t('newInvite.emailHint')}
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
      <Card title={t('team.role')}>
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
        />
      </Card>
    </FormLayout>
  );
}

function SentInvite({ invite, onDone }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="email-check-outline"
          title={t('newInvite.sentTitle')}
          message={t('newInvite.sentMessage', { email: invite.email })}
        />
        <Card>
          <InviteCodePanel invite={invite} />
        </Card>
      </ScreenScrollView>
      <BottomBar>
        <Button label={t('common.done')} onPress={onDone} />
      </BottomBar>
    </>
  );
}
