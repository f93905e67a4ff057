import { useTranslation } from 'react-i18next';

import { QuestionCard } from './QuestionCard';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildExtensionAnswer } from '../../../queries/feedEvents';
import { formatDateRange } from '../../../utils/dateFormats';

/** Asks whose nights a channel has added to `reservation`. It renders nothing if there are none. */
export function ExtensionQuestion({ reservation }) {
  const { t } = useTranslation();
  const keepAction = useWriteAction({
    ...buildExtensionAnswer(reservation, { sameGuest: true }),
    successMessage: t('feeds.extension.kept'),
  });
  const splitAction = useWriteAction({
    ...buildExtensionAnswer(reservation, { sameGuest: false }),
    successMessage: t('feeds.extension.split'),
  });
  if (!reservation.feedLink?.previousDeparture || reservation.nightsReleased) return null;

  const { channelName, previousArrival, previousDeparture } = reservation.feedLink;
  const dates = formatDateRange(previousArrival, previousDeparture);
  return (
    <QuestionCard
      icon="account-question-outline"
      title={t('feeds.extension.title')}
      message={t('feeds.extension.message', { channelName, dates })}
      answers={[
        { label: t('feeds.extension.sameGuest'), variant: 'tinted', action: keepAction },
        { label: t('feeds.extension.otherGuest'), variant: 'neutral', action: splitAction },
      ]}
    />
  );
}
