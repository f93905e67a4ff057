import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DeleteButton,
  DiscardGuard,
  EmptyState,
  FormScreen,
  FormSkeleton,
  QueryContent,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildSubmissionCorrection,
  buildSubmissionDiscard,
  useSubmissionsQuery,
} from '../../../queries/guestPage';
import { formatGuestName } from '../../../utils/guestList';
import { GuestFormLayout } from '../../guests/components/GuestFormLayout';
import { getStoredGuestValues, guestSchema } from '../../guests/guestForm';

/** Corrects or discards one person's online check-in before it is accepted. */
export function SubmissionFormScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId, submissionId } = route.params;
  const query = useSubmissionsQuery(reservationId);
  return (
    <FormScreen title={t('onlineCheckIn.correctTitle')}>
      <QueryContent query={query} skeleton={<FormSkeleton cardCount={2} fieldCount={3} />}>
        {() => (
          <OpenedSubmission
            query={query}
            reservationId={reservationId}
            submissionId={submissionId}
          />
        )}
      </QueryContent>
    </FormScreen>
  );
}

function OpenedSubmission({ query, reservationId, submissionId }) {
  const { t } = useTranslation();
  const findSubmission = (submissions) => submissions.find(({ id }) => id === submissionId);
  // A background refetch does not replace the version that the form shows.
  const [submission, setSubmission] = useState(findSubmission(query.data));

  async function reloadSubmission() {
    setSubmission(findSubmission((await query.refetch()).data));
  }

  if (submission) {
    return (
      <SubmissionForm
        key={submission.version}
        reservationId={reservationId}
        submission={submission}
        onReload={reloadSubmission}
      />
    );
  }
  return (
    <EmptyState
      icon="account-check-outline"
      title={t('onlineCheckIn.emptyTitle')}
      message={t('onlineCheckIn.emptyMessage')}
    />
  );
}

function SubmissionForm({ reservationId, submission, onReload }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useWrite(buildSubmissionDiscard(submission.id));
  const { form, mutation, submitForm } = useMutationForm({
    schema: guestSchema.transform((values) => ({ ...values, version: submission.version })),
    defaultValues: getStoredGuestValues({
      ...submission,
      documentNumber: submission.documentNumber ?? '',
    }),
    ...buildSubmissionCorrection(submission.id),
  });
  const needsReload = mutation.error?.code === 'submission_changed';
  useAfterSuccess(mutation, (correction) =>
    navigation.popTo('OnlineCheckIn', { reservationId, correction }, { merge: true }),
  );

  return (
    <>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess || discard.isSuccess} />
      <GuestFormLayout
        form={form}
        otherGuests={[]}
        error={mutation.error}
        buttons={
          needsReload ? (
            <Button
              label={t('onlineCheckIn.reload')}
              icon="refresh"
              requiresConnection
              onPress={onReload}
            />
          ) : (
            <Button
              label={t('common.save')}
              requiresConnection
              isLoading={mutation.isPending}
              onPress={submitForm}
            />
          )
        }
      >
        <DeleteButton
          label={t('onlineCheckIn.discard')}
          question={t('onlineCheckIn.discardQuestion', { name: formatGuestName(submission) })}
          message={t('onlineCheckIn.discardMessage')}
          mutation={discard}
        />
      </GuestFormLayout>
    </>
  );
}
