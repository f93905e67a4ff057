import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomBar,
  Button,
  Card,
  DiscardGuard,
  EmailField,
  EmptyState,
  FormLayout,
  FormScreen,
  Notice,
  NoticeButton,
  ScreenScrollView,
  SubmitFooter,
} from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildPropertyUpdate } from '../../../queries/properties';
import { useCurrentProperty } from '../../../session/currentProperty';
import { InviteCodePanel } from '../components/InviteCodePanel';
import { RoleOptions } from '../components/RoleOptions';
import { useNewInviteForm } from '../hooks/useInviteForms';

export function NewInviteScreen({ navigation }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const { form, mutation, submitForm } = useNewInviteForm();
  return (
    <FormScreen title={t('newInvite.title')} subtitle={property.name}>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      {mutation.isSuccess ? (
        <SentInvite invite={mutation.data} onDone={navigation.goBack} />
      ) : (
        <InviteForm control={form.control} mutation={mutation} onSubmit={submitForm} />
      )}
    </FormScreen>
  );
}

function InviteForm({ control, mutation, onSubmit }) {
  const { t } = useTranslation();
  return (
    <FormLayout
      footer={<SubmitFooter label={t('newInvite.submit')} mutation={mutation} onPress={onSubmit} />}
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
        {invite.role === 'cleaner' && <CleaningStatusOffer />}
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

/** Without `showsCleaningStatus`, only the cleaner sees which units are ready. */
function CleaningStatusOffer() {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const { runAction, isPending } = useWriteAction({
    ...buildPropertyUpdate(property.id),
    successMessage: t('newInvite.cleaningStatus.done'),
  });
  if (property.showsCleaningStatus) return null;
  return (
    <Notice tint="blue" icon="broom" message={t('newInvite.cleaningStatus.message')}>
      <NoticeButton
        label={t('property.showsCleaningStatus')}
        color="blue"
        requiresConnection
        disabled={isPending}
        onPress={() => runAction({ showsCleaningStatus: true })}
      />
    </Notice>
  );
}
