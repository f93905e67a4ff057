import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';

/** Says where a channel's calendar disagrees with `reservation`, or renders nothing. */
export function FeedNotice({ reservation: { feedLink, isActive } }) {
  const { t } = useTranslation();
  if (!feedLink || !isActive) return null;

  const { channelName, isUnlisted, pendingArrival, pendingDeparture } = feedLink;
  if (isUnlisted) {
    return (
      <Notice
        tint="amber"
        icon="calendar-remove-outline"
        title={t('feeds.unlisted.title', { channelName })}
        message={t('feeds.unlisted.message', { channelName })}
      />
    );
  }
  if (!pendingArrival) return null;

  const dates = formatDateRange(pendingArrival, pendingDeparture);
  return (
    <Notice
      tint="amber"
      icon="calendar-sync-outline"
      title={t('feeds.rescheduled.title', { channelName, dates })}
      message={t('feeds.rescheduled.message')}
    />
  );
}
