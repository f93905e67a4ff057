import { useTranslation } from 'react-i18next';

import { MoveDiagram } from './MoveDiagram';
import { createStyles } from '../../theme';
import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/numberFormats';
import { AccessoryRow } from '../AccessoryRow';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Returns the card's `title` and `detail`. */
function describeAlternative(t, { kind, arrival, departure, parts, moves }) {
  const { unitName } = parts[0];
  const translate = (key, values) => t(`reservationForm.alternatives.${key}`, values);
  if (kind === 'reassignment') {
    return {
      title: translate('reassignment', { unitName, count: moves.length }),
      detail: moves.map((move) => translate('move', move)).join('\n'),
    };
  }
  if (kind === 'combination') {
    return {
      title: parts.map((part) => part.unitName).join(' + '),
      detail: translate('combination'),
    };
  }
  if (kind === 'split_stay') {
    return {
      title: translate('splitStay', { unitName, laterUnitName: parts[1].unitName }),
      detail: translate('splitDate', { date: formatDate(parts[1].arrival, 'weekdayDayMonth') }),
    };
  }
  return {
    title: formatDateRange(arrival, departure, 'weekdayDayMonth'),
    detail: translate('otherDates', { unitName }),
  };
}

/** One way to take a stay for which no unit is free. Without `currency`, it has no price. */
export function AlternativeCard({ alternative, currency, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, detail } = describeAlternative(t, alternative);
  const price = currency && (
    <Text variant="title" isTabular>
      {formatMoney(alternative.billAmount, currency)}
    </Text>
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <Row gap="md" style={styles.header}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'primary' : 'textMuted'}
        />
        <Column isFlexible>
          <AccessoryRow accessory={price}>
            <Text variant="title">{title}</Text>
          </AccessoryRow>
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        </Column>
      </Row>
      {isSelected && alternative.moves.length > 0 && <MoveDiagram alternative={alternative} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { alignItems: 'flex-start' },
  selected: { borderColor: colors.primary },
}));
