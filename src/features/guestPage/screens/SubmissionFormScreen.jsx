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
  return (
    <FormScreen title={t('onlineCheckIn.correctTitle')}>
      <QueryContent
        query={useSubmissionsQuery(reservationId)}
        skeleton={<FormSkeleton cardCount={2} fieldCount={3} />}
      >
        {(submissions) => (
          <OpenedSubmission
            reservationId={reservationId}
            storedSubmission={submissions.find(({ id }) => id === submissionId)}
          />
        )}
      </QueryContent>
    </FormScreen>
  );
}

function OpenedSubmission({ reservationId, storedSubmission }) {
  const { t } = useTranslation();
  // A refetch does not replace the version that the form was opened with.
  const [submission, setSubmission] = useState(storedSubmission);
  if (submission) {
    const isOutdated = storedSubmission?.version !== submission.version;
    return (
      <SubmissionForm
        key={submission.version}
        reservationId={reservationId}
        submission={submission}
        onReload={isOutdated ? () => setSubmission(storedSubmission) : undefined}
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

/** `onReload` is set once the stored submission differs from `submission`. */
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
  const needsReload = onReload && mutation.error?.code === 'submission_changed';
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
            <Button label={t('onlineCheckIn.reload')} icon="refresh" onPress={onReload} />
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
