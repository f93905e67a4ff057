import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useAffectedReservationsQuery } from '../../../queries/blocks';
import { formatDateRange } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';

const MAX_LISTED_STAY_COUNT = 3;

/** Warns about the stays on the unit and the nights of a block form. */
export function AffectedStaysNotice({ control }) {
  const { t } = useTranslation();
  const [unitId, from, to] = useWatch({ control, name: ['unitId', 'from', 'to'] });
  const { data: reservations = [], isError } = useAffectedReservationsQuery({ unitId, from, to });
  if (isError) return <Notice tint="amber" message={t('blocks.affectedUnknown')} />;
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
