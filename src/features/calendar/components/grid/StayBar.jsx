import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { BAR_ICON_SIZE, BarLabel, BarText, useBarLayout } from './BarLabel';
import { GroupLink, UnpaidDot } from './BarMarks';
import { BarShape } from './BarShape';
import { GridTouchable } from './GridTouchable';
import { CHANNEL_MARK_SIZE, ChannelMark, Icon } from '../../../../components';
import { CALENDAR_PAGE_DAY_COUNT } from '../../../../config/limits';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { formatDateRange } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { getSpanFrame } from '../../gridMetrics';
import { shortenGuestName } from '../../gridText';
import { useGrid } from '../../hooks/useGrid';
import { PIN_ICON, STATUS_STYLES } from '../../icons';

const HOUR_MS = 60 * 60 * 1000;
// A longer hold is counted in days.
const MAX_HOUR_COUNT = 48;
const HOLD_TIME_WIDTH = 30;

/** The touch target covers only the nights of `stay`, so the cell of its departure stays tappable. */
export const StayBar = memo(function StayBar({ stay, unitName, isDragged }) {
  const { t, dayWidth, onPressStay } = useGrid();
  const frame = getSpanFrame(stay, dayWidth);
  const label = [
    stay.mainGuestName,
    t(`reservations.status.${stay.status}`),
    unitName,
    formatDateRange(stay.arrival, stay.departure),
    stay.channel.name,
    stay.isUnpaid && t('calendar.marks.unpaid'),
    stay.isPinned && t('calendar.marks.pinned'),
    stay.groupId && t('calendar.marks.group'),
  ];
  const linkFrame = getSpanFrame({ ...stay, lastColumn: stay.linkColumn }, dayWidth);
  return (
    <GridTouchable
      frame={frame}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPressStay(stay.reservationId)}
      style={isDragged && styles.dragged}
    >
      <StayShape
        stay={stay}
        frame={frame}
        isStartCut={stay.firstColumn < 0}
        isEndCut={stay.lastColumn >= CALENDAR_PAGE_DAY_COUNT}
      />
      {stay.link && stay.link !== 'below' && (
        <GroupLink endX={linkFrame.width} isBetweenRows={stay.link === 'above'} />
      )}
      {stay.hasUnpaidDot && <UnpaidDot />}
    </GridTouchable>
  );
});

export function StayShape({ stay, frame, ...shapeProps }) {
  const { t } = useGrid();
  const { style, fits } = useBarLayout(frame);
  const { tint, icon, isHatched } = STATUS_STYLES[stay.status];
  const icons = [icon, stay.isPinned && PIN_ICON].filter(Boolean);
  const iconWidths = icons.map(() => BAR_ICON_SIZE);
  // In a bar too short for both, the status and the pin matter more than the channel.
  const hasChannelMark = icons.length === 0 || fits('AB', [CHANNEL_MARK_SIZE, ...iconWidths]);
  const markWidths = hasChannelMark ? [CHANNEL_MARK_SIZE, ...iconWidths] : iconWidths;
  const name = shortenGuestName(stay.mainGuestName, (text) => fits(text, markWidths));
  const optionText =
    stay.status === 'tentative' &&
    [name, name.split(' ').at(-1)]
      .map((text) => joinDetails(text, t('reservations.status.tentative')))
      .find((text) => fits(text, [...markWidths, HOLD_TIME_WIDTH]));

  return (
    <BarShape tint={tint} hatchedWidth={isHatched && frame.width} style={style} {...shapeProps}>
      <BarLabel frame={frame}>
        {hasChannelMark && <ChannelMark {...stay.channel} />}
        {name !== '' && <BarText tint={tint}>{optionText || name}</BarText>}
        {icons.map((iconName) => (
          <Icon key={iconName} name={iconName} size={BAR_ICON_SIZE} color={tint} />
        ))}
        {optionText && <HoldTime holdUntil={stay.holdUntil} tint={tint} />}
      </BarLabel>
    </BarShape>
  );
}

function HoldTime({ holdUntil, tint }) {
  const { t } = useGrid();
  const hourCount = Math.max(1, Math.ceil((Date.parse(holdUntil) - useCurrentTime()) / HOUR_MS));
  return (
    <BarText tint={tint}>
      {hourCount <= MAX_HOUR_COUNT
        ? t('calendar.hoursLeft', { hourCount })
        : t('calendar.daysLeft', { dayCount: Math.floor(hourCount / 24) })}
    </BarText>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: 0.3 } });
