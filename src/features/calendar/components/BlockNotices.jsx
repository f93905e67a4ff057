import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';

const MAX_LISTED_STAY_COUNT = 3;

/** Warns about the `reservations` on the unit and the nights of a block form. */
export function AffectedStaysNotice({ reservations }) {
  const { t } = useTranslation();
  if (reservations.length === 0) return null;

  const lines = reservations
    .slice(0, MAX_LISTED_STAY_COUNT)
    .map((stay) => joinDetails(stay.mainGuestName, formatDateRange(stay.arrival, stay.departure)));
  const unlistedCount = reservations.length - lines.length;
  if (unlistedCount > 0) lines.push(t('blocks.affectedMore', { count: unlistedCount }));
  return (
    <Notice
      tint="amber"
      title={t('blocks.affectedTitle', { count: reservations.length })}
      message={[...lines, t('blocks.affectedHint')].join('\n')}
    />
  );
}

/** Says what saving a block with `reason` does to the stored `block` that it overlaps. */
export function OverlapNotice({ block, reason }) {
  const { t } = useTranslation();
  const dates = formatDateRange(block.from, block.to);
  if (block.channelName) {
    const message = t('blocks.overlap.channel', { channelName: block.channelName, dates });
    return <Notice tint="blue" message={message} />;
  }
  const texts = { reason: t(`blocks.reasons.${block.reason}`), dates };
  return block.reason === reason ? (
    <Notice tint="blue" message={t('blocks.overlap.merged', texts)} />
  ) : (
    <Notice tint="amber" message={t('blocks.overlap.refused', texts)} />
  );
}
