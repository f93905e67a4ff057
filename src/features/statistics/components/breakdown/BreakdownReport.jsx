import { ChannelsCard } from './ChannelsCard';
import { DonutCard } from './DonutCard';
import { hasFilters } from './FilterChips';
import { PropertiesCard } from './PropertiesCard';
import { LeadTimeCard, ReturningGuestsCard, StayLengthCard } from './stayCards';
import { UnitsCard } from './UnitsCard';
import { useIsFirstPaint } from '../../../../hooks/useIsFirstPaint';
import { useDrillDown } from '../../hooks/useDrillDown';
import { EmptyPeriod } from '../EmptyPeriod';

/** A single channel without commission would only repeat the total of the units. */
function hasChannelDetails({ reservationsByChannel: channels }) {
  return channels.length > 1 || channels.some((channel) => channel.commission > 0);
}

export function BreakdownReport({ report, period, filters, onChoosePeriod, ...choiceProps }) {
  const isFirstPaint = useIsFirstPaint();
  const cardProps = { breakdown: report, drillDown: useDrillDown(period, filters) };
  const isFiltered = hasFilters(filters);
  const propertiesCard = !isFiltered && <PropertiesCard period={period} />;

  if (report.soldNights === 0) {
    return (
      <>
        <EmptyPeriod period={period} isFiltered={isFiltered} onChoosePeriod={onChoosePeriod} />
        {report.cancelledCount > 0 && <ChannelsCard {...cardProps} />}
        {propertiesCard}
      </>
    );
  }

  return (
    <>
      <UnitsCard {...cardProps} {...choiceProps} />
      {!isFirstPaint && (
        <>
          <DonutCard dimension="country" {...cardProps} />
          <DonutCard dimension="channel" {...cardProps} />
          {hasChannelDetails(report) && <ChannelsCard {...cardProps} />}
          <StayLengthCard {...cardProps} />
          <LeadTimeCard {...cardProps} />
          <ReturningGuestsCard {...cardProps} />
          {propertiesCard}
        </>
      )}
    </>
  );
}
