import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { GuestFormLayout } from './GuestFormLayout';
import {
  Button,
  ButtonRow,
  confirmAction,
  DiscardGuard,
  showSuccessToast,
  showToastForError,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { removeGuest, updateGuest } from '../../../services/guests';
import { useProblemFieldError } from '../../registration/hooks/useProblemFieldError';
import { DocumentCopyCard } from '../../scanner/components/DocumentCopyCard';
import { getStoredGuestValues, guestSchema } from '../guestForm';
import { formatGuestName } from '../guestList';

export function EditGuestForm({ guest, listedGuests }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: guestSchema,
    defaultValues: getStoredGuestValues(guest),
    mutationFn: (values) => updateGuest(guest.id, values),
    onSuccess: () => showSuccessToast(t('guestForm.saved')),
  });
  const removeMutation = useMutation({
    mutationFn: () => removeGuest(guest.id),
    onSuccess: () => showSuccessToast(t('guestForm.removed')),
    onError: showToastForError,
  });
  useProblemFieldError(form, guest);
  useAfterSuccess(mutation, () => navigation.goBack());
  useAfterSuccess(removeMutation, () => navigation.goBack());

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: 'account-remove-outline',
      title: t('guestForm.removeTitle', { name: formatGuestName(guest) }),
      message: t('guestForm.removeMessage'),
      confirmLabel: t('guestForm.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate();
  }

  return (
    <>
      <DiscardGuard
        control={form.control}
        isSaved={mutation.isSuccess || removeMutation.isSuccess}
      />
      <GuestFormLayout
        form={form}
        otherGuests={listedGuests.filter(({ id }) => id !== guest.id)}
        error={mutation.error}
        buttons={
          <ButtonRow>
            <Button
              label={t('guestForm.remove')}
              variant="dangerTinted"
              requiresConnection
              isLoading={removeMutation.isPending}
              disabled={mutation.isPending}
              onPress={confirmRemoval}
            />
            <Button
              label={t('common.save')}
              requiresConnection
              isLoading={mutation.isPending}
              disabled={removeMutation.isPending}
              onPress={submitForm}
            />
          </ButtonRow>
        }
      >
        <DocumentCopyCard guestId={guest.id} />
      </GuestFormLayout>
    </>
  );
}
