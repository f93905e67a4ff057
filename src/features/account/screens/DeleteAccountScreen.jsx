import { useTranslation } from 'react-i18next';

import {
  Card,
  confirmAction,
  FormLayout,
  FormScreen,
  QueryContent,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SubmitFooter,
} from '../../../components';
import { useDeletionPreviewQuery } from '../../../queries/account';
import { CurrentPasswordField } from '../../auth/components/CurrentPasswordField';
import { DeletionStatement } from '../components/DeletionStatement';
import { useAccountDeletionForm } from '../hooks/useAccountForms';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionPreviewQuery();
  return (
    <FormScreen title={t('account.deletion.title')}>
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
    </FormScreen>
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
        <SubmitFooter
          label={t('account.deletion.submit')}
          variant="danger"
          mutation={mutation}
          onPress={form.handleSubmit(confirmDeletion)}
        />
      }
    >
      <DeletionStatement preview={preview} />
      <Card>
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          hint={t('account.deletion.passwordHint')}
          enterKeyHint="done"
        />
      </Card>
    </FormLayout>
  );
}
