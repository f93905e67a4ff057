import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from './DiscardGuard';
import { FormLayout } from './FormLayout';
import { SubmitFooter } from './SubmitFooter';
import { useAfterSuccess } from '../../hooks/useAfterSuccess';
import { showSuccessToast } from '../Toast';

/**
 * The fields and the Save button of a screen that closes after saving. `form`, `mutation` and
 * `submitForm` come from `useMutationForm`. `isDeleted` lets a changed form close without asking.
 */
export function SaveForm({ form, mutation, submitForm, successMessage, isDeleted, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useAfterSuccess(mutation, () => {
    showSuccessToast(successMessage);
    navigation.goBack();
  });

  return (
    <FormLayout
      footer={<SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />}
    >
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess || isDeleted} />
      {children}
    </FormLayout>
  );
}
