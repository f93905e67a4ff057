import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangesSheet } from './DateRangesSheet';
import { SeasonSheet } from './SeasonSheet';
import { Chip, Row } from '../../../components';
import { useSeasonsQuery } from '../../../queries/rates';
import { useToday } from '../../../session/useToday';
import { findUpcomingRanges, formatRange, mergeRanges } from '../dateRanges';

const MAX_SEASON_CHIP_COUNT = 4;

/** A chip for each of `ranges`, and the ways to add more. `children` are further chips. */
export function DateRangeChips({ ranges, onChange, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: seasons = [] } = useSeasonsQuery();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const offeredSeasons = ranges.length === 0 ? seasons.slice(0, MAX_SEASON_CHIP_COUNT) : [];

  function addSeason(season) {
    onChange(mergeRanges([...ranges, ...findUpcomingRanges(season.ranges, today)]));
    closeSheet();
  }

  return (
    <Row isWrapping>
      {ranges.map((range) => (
        <Chip
          key={range.from}
          label={formatRange(range)}
          aria-label={t('bulkEdit.removeDates', { dates: formatRange(range) })}
          isSelected
          trailingIcon="close"
          onPress={() => onChange(ranges.filter((other) => other !== range))}
        />
      ))}
      <Chip
        label={t('bulkEdit.addDates')}
        leadingIcon="plus"
        onPress={() => setOpenSheetName('dates')}
      />
      {offeredSeasons.map((season) => (
        <Chip
          key={season.id}
          label={season.name}
          leadingIcon="bookmark-outline"
          onPress={() => addSeason(season)}
        />
      ))}
      {(ranges.length > 0 || seasons.length > 0) && (
        <Chip label={t('seasons.title')} onPress={() => setOpenSheetName('seasons')} />
      )}
      {children}
      <DateRangesSheet
        isOpen={openSheetName === 'dates'}
        onClose={closeSheet}
        ranges={ranges}
        onChange={onChange}
      />
      <SeasonSheet
        isOpen={openSheetName === 'seasons'}
        onClose={closeSheet}
        seasons={seasons}
        ranges={ranges}
        onSelect={addSeason}
      />
    </Row>
  );
}
