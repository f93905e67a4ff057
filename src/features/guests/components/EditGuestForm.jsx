import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestConflictSheet } from './GuestConflictSheet';
import { GuestFormLayout } from './GuestFormLayout';
import {
  Button,
  ButtonRow,
  confirmAction,
  DiscardGuard,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  showSuccessToast,
  showToastForError,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useWrite } from '../../../hooks/useWrite';
import { useDocumentCopiesQuery } from '../../../queries/documents';
import { buildGuestRemoval } from '../../../queries/guests';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatDate } from '../../../utils/dateFormats';
import { getDateInTimeZone } from '../../../utils/dates';
import { formatGuestName } from '../../../utils/guestList';
import { appendCancellationWarning } from '../../registration/cancellationTexts';
import { explainProblem, FIELDS_BY_PROBLEM } from '../../registration/problems';
import { useEditGuestForm } from '../hooks/useEditGuestForm';

export function EditGuestForm({ guest, listedGuests }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditGuestForm(guest);
  const { form, mutation, submitForm } = editor;
  const removeMutation = useWrite({
    ...buildGuestRemoval(guest.id),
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
      message: appendCancellationWarning(t('guestForm.removeMessage'), [guest]),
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
        error={editor.hasConflict ? null : mutation.error}
        buttons={
          <>
            {editor.isMergeUnsaved && (
              <Notice tint="blue" message={t('reservationForm.conflict.merged')} />
            )}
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
          </>
        }
      >
        <DocumentCopyCard guestId={guest.id} />
      </GuestFormLayout>
      {editor.lastConflict && (
        <GuestConflictSheet
          isOpen={editor.hasConflict}
          conflict={editor.lastConflict}
          onClose={mutation.reset}
          onKeepChanges={editor.keepOwnChanges}
          onReload={editor.reloadLatestVersion}
        />
      )}
    </>
  );
}

/** Opens the Guest `form` with the error and the focus on the field that registration refused. */
function useProblemFieldError({ setError }, guest) {
  const [problem] = useState(guest.registrationProblem);
  useEffect(() => {
    const field = FIELDS_BY_PROBLEM[problem];
    if (field) setError(field, { message: explainProblem(problem) }, { shouldFocus: true });
  }, [problem, setError]);
}

/** Opens the kept copy of a guest's document. It renders nothing if there is none. */
function DocumentCopyCard({ guestId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCurrentProperty();
  const copy = useDocumentCopiesQuery(guestId).data?.items[0];
  if (!copy) return null;

  const date = formatDate(getDateInTimeZone(new Date(copy.createdAt), timeZone));
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="card-account-details-outline" tint="purple" />}
        title={t('documentCopy.title')}
        subtitle={t('documentCopy.keptOn', { date })}
        onPress={() => navigation.navigate('DocumentCopy', { copyId: copy.id })}
      />
    </ListCard>
  );
}
