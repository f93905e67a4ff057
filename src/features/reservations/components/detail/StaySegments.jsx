import { Column, IconLabel, Row, Text } from '../../../../components';
import { formatDateRange, formatNightCount } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';

/** The parts of a stay, each with its unit and dates. */
export function StaySegments({ segments }) {
  return (
    <Column gap="sm">
      {segments.map(({ unitName, arrival, departure }, index) => (
        <Row key={arrival} accessible>
          <Column isFlexible>
            <IconLabel icon={index === 0 ? 'door' : 'subdirectory-arrow-right'} text={unitName} />
          </Column>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(formatDateRange(arrival, departure), formatNightCount(arrival, departure))}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
