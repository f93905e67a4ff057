import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CloseButton,
  DiscardGuard,
  ErrorNotice,
  FormLayout,
  Screen,
  ScreenHeader,
  showSuccessToast,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';

/** A form that closes with `successMessage` once saved. `mutationForm` is from `useMutationForm`. */
export function AccountFormScreen({ title, successMessage, mutationForm, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, mutation, submitForm } = mutationForm;
  useAfterSuccess(mutation, () => {
    showSuccessToast(successMessage);
    navigation.goBack();
  });

  return (
    <Screen header={<ScreenHeader title={title} left={<CloseButton />} />}>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <FormLayout
        footer={
          <>
            <ErrorNotice error={mutation.error} />
            <Button
              label={t('common.save')}
              requiresConnection
              isLoading={mutation.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        {children}
      </FormLayout>
    </Screen>
  );
}
