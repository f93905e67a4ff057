import { useTranslation } from 'react-i18next';

import { QuestionCard } from './QuestionCard';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildExtensionAnswer } from '../../../queries/feedEvents';
import { formatDateRange } from '../../../utils/dateFormats';

/** Asks whose nights a channel has added to `reservation` or listed again, if it has. */
export function ExtensionQuestion({ reservation }) {
  const { t } = useTranslation();
  const { channelName, previousArrival, previousDeparture, isReturnUnconfirmed } =
    reservation.feedLink ?? {};
  const isRestored = isReturnUnconfirmed && reservation.status === 'confirmed';
  const context = isRestored ? 'restored' : undefined;
  const keepAction = useWriteAction({
    ...buildExtensionAnswer(reservation, { sameGuest: true }),
    successMessage: t('feeds.extension.kept', { context }),
  });
  const splitAction = useWriteAction({
    ...buildExtensionAnswer(reservation, { sameGuest: false }),
    successMessage: t('feeds.extension.split', { context }),
  });
  if (!(isRestored || previousDeparture) || reservation.nightsReleased) return null;

  const dates = previousDeparture && formatDateRange(previousArrival, previousDeparture);
  const otherGuestLabel = t('feeds.extension.otherGuest', { context });
  return (
    <QuestionCard
      icon="account-question-outline"
      title={t('feeds.extension.title')}
      message={t('feeds.extension.message', { context, channelName, dates })}
      answers={[
        { label: t('feeds.extension.sameGuest'), variant: 'tinted', action: keepAction },
        { label: otherGuestLabel, variant: 'neutral', action: splitAction },
      ]}
    />
  );
}
