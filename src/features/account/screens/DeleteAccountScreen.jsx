import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CloseButton,
  confirmAction,
  ErrorNotice,
  FormLayout,
  PasswordField,
  QueryContent,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '../../../components';
import { DeletionStatement } from '../components/DeletionStatement';
import { useAccountDeletionForm } from '../hooks/useAccountForms';
import { useDeletionPreviewQuery } from '../hooks/useDeletionPreviewQuery';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionPreviewQuery();
  return (
    <Screen header={<ScreenHeader title={t('account.deletion.title')} left={<CloseButton />} />}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={64} />
            <SkeletonCard rowCount={2} />
          </Skeleton>
        }
      >
        {(preview) => <DeletionForm preview={preview} />}
      </QueryContent>
    </Screen>
  );
}

function DeletionForm({ preview }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useAccountDeletionForm();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: t('account.deletion.confirmTitle', { count: preview.deletedProperties.length }),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await submitForm();
  }

  return (
    <FormLayout
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('account.deletion.submit')}
            variant="danger"
            requiresConnection
            isLoading={mutation.isPending}
            onPress={form.handleSubmit(confirmDeletion)}
          />
        </>
      }
    >
      <DeletionStatement preview={preview} />
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.password')}
          hint={t('account.deletion.passwordHint')}
          autoComplete="current-password"
          enterKeyHint="done"
        />
      </Card>
    </FormLayout>
  );
}
