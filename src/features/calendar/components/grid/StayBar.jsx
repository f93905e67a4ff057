import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { BarLabel } from './BarLabel';
import { GridTouchable } from './GridTouchable';
import { StayShape } from './StayShape';
import { CALENDAR_PAGE_DAY_COUNT } from '../../../../config/limits';
import { formatDateRange } from '../../../../utils/dateFormats';
import { getSpanFrame } from '../../gridMetrics';
import { shortenGuestName } from '../../gridText';
import { useGrid } from '../../hooks/useGrid';
import { STATUS_ICONS } from '../../icons';

const BAR_HEIGHT = 36;

/**
 * The touch target covers only the nights of `stay`, so the RateCell of its departure stays
 * tappable.
 */
export const StayBar = memo(function StayBar({ stay, unitName, isDragged }) {
  const { t, dayWidth } = useGrid();
  const navigation = useNavigation();
  const frame = getSpanFrame(stay, dayWidth);
  const { reservationId, mainGuestName, status, arrival, departure } = stay;
  const dates = formatDateRange(arrival, departure);
  return (
    <GridTouchable
      frame={frame}
      aria-label={[mainGuestName, t(`reservations.status.${status}`), unitName, dates].join(', ')}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId })}
      style={isDragged && styles.dragged}
    >
      <LabelledStayShape
        stay={stay}
        frame={frame}
        isStartCut={stay.firstColumn < 0}
        isEndCut={stay.lastColumn >= CALENDAR_PAGE_DAY_COUNT}
      />
    </GridTouchable>
  );
});

export function LabelledStayShape({ stay: { status, mainGuestName }, frame, ...shapeProps }) {
  const { isCompact } = useGrid();
  return (
    <>
      <StayShape
        status={status}
        width={frame.width}
        height={BAR_HEIGHT}
        slant={isCompact ? 4 : 8}
        {...shapeProps}
      />
      <BarLabel
        frame={frame}
        icon={STATUS_ICONS[status]}
        color="onStatusBar"
        getText={(maxLength) => shortenGuestName(mainGuestName, maxLength)}
      />
    </>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: 0.3 } });
