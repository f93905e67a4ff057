import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice, NoticeButton, Text } from '../../../components';
import { useHasPermission } from '../../../session/currentProperty';
import { findFieldErrorMessage } from '../../../utils/errorMessages';
import { describeOverlap, describeViolations } from '../../../utils/refusalMessages';

const FIELDS_WITHOUT_INPUT = ['moves', 'members', 'reservations'];

/** Explains why the server refused a stay. An owner can call `onOverride` for restrictions. */
export function RefusalNotice({ error, onOverride }) {
  const { t } = useTranslation();
  const canOverrideRestrictions = useHasPermission('override_restrictions');

  if (error?.code === 'overlap') {
    return (
      <Notice
        title={t('reservationForm.overlapTitle')}
        message={describeOverlap(error.details.conflictingReservation)}
      />
    );
  }
  if (FIELDS_WITHOUT_INPUT.includes(error?.details?.fieldErrors?.[0]?.field)) {
    return <ErrorNotice error={error} message={findFieldErrorMessage(error)} />;
  }
  if (error?.code !== 'restriction_violation') return <ErrorNotice error={error} />;
  return (
    <Notice
      title={t('reservationForm.restrictionsTitle')}
      message={describeViolations(error.details.violations)}
    >
      {canOverrideRestrictions ? (
        <NoticeButton
          icon="lock-open-variant-outline"
          label={t('reservationForm.override')}
          color="red"
          requiresConnection
          onPress={onOverride}
        />
      ) : (
        <Text variant="secondary" color="red">
          {t('reservationForm.restrictionsStaffHint')}
        </Text>
      )}
    </Notice>
  );
}
