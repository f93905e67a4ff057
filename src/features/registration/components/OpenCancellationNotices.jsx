import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useOpenCancellationsQuery } from '../../../queries/registration';
import { useCurrentProperty } from '../../../session/currentProperty';
import { isRegistrationSetUp } from '../registrationStatus';

/** The cancellations of a stay's guests that eTurizem has not accepted. */
export function OpenCancellationNotices({ reservationId }) {
  const property = useCurrentProperty();
  const { data } = useOpenCancellationsQuery(reservationId, {
    enabled: Boolean(property.registrationEnabled) || isRegistrationSetUp(property),
  });
  const items = data?.items ?? [];
  return (
    <>
      <CancellationNotice state="rejected" items={items.filter((item) => item.isRejected)} />
      <CancellationNotice state="waiting" items={items.filter((item) => !item.isRejected)} />
    </>
  );
}

function CancellationNotice({ state, items }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;

  const guests = items.map((item) => t('registration.cancellation.guest', item)).join(', ');
  return (
    <Notice
      tint={state === 'rejected' ? 'red' : 'amber'}
      icon="shield-alert-outline"
      title={t(`registration.cancellation.${state}.title`)}
      message={t(`registration.cancellation.${state}.message`, { guests })}
    />
  );
}
