import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  DiscardGuard,
  ErrorNotice,
  FormLayout,
  showSuccessToast,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { radii, sizes } from '../../../theme';

/**
 * The fields and the Save button of a screen that closes after saving. `form`, `mutation` and
 * `submitForm` come from `useMutationForm`. `isDeleted` lets a changed form close without asking.
 */
export function SettingsForm({ form, mutation, submitForm, successMessage, isDeleted, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useAfterSuccess(mutation, () => {
    showSuccessToast(successMessage);
    navigation.goBack();
  });

  return (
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
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess || isDeleted} />
      {children}
    </FormLayout>
  );
}

export function SettingsFormSkeleton({ fieldCount }) {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: fieldCount }, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width="35%" />
            <SkeletonBlock height={sizes.input} radius={radii.control} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}
