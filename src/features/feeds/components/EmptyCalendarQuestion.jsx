import { useTranslation } from 'react-i18next';

import { QuestionCard } from './QuestionCard';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildEmptyCalendarAnswer } from '../../../queries/feeds';

export function EmptyCalendarQuestion({ feed: { id, channelName, upcomingStayCount: count } }) {
  const { t } = useTranslation();
  const keepAction = useWriteAction({
    ...buildEmptyCalendarAnswer(id, { staysCancelled: false }),
    successMessage: t('feeds.empty.kept'),
  });
  const cancelAction = useWriteAction({
    ...buildEmptyCalendarAnswer(id, { staysCancelled: true }),
    confirmation: {
      icon: 'close-circle-outline',
      title: t('feeds.empty.cancelTitle', { count }),
      message: t('feeds.empty.cancelMessage'),
      confirmLabel: t('feeds.empty.cancel', { count }),
      cancelLabel: t('feeds.empty.goBack'),
      isDestructive: true,
    },
    successMessage: t('feeds.empty.cancelled'),
  });

  return (
    <QuestionCard
      icon="calendar-question"
      title={t('feeds.empty.title', { count })}
      message={t('feeds.empty.message', { channelName })}
      answers={[
        { label: t('feeds.empty.keep', { count }), variant: 'tinted', action: keepAction },
        {
          label: t('feeds.empty.cancel', { count }),
          variant: 'dangerTinted',
          action: cancelAction,
        },
      ]}
    />
  );
}
