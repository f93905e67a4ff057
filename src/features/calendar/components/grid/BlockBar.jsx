import { StyleSheet } from 'react-native';

import { BAR_ICON_SIZE, BarLabel, BarText, useBarLayout } from './BarLabel';
import { BarShape } from './BarShape';
import { GridTouchable } from './GridTouchable';
import { CHANNEL_MARK_SIZE, ChannelMark, Icon } from '../../../../components';
import { formatDateRange } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { getSpanFrame, ROW_HEIGHT } from '../../gridMetrics';
import { coversColumn, isOverlapping } from '../../gridModel';
import { useGrid } from '../../hooks/useGrid';
import { BLOCK_REASON_ICONS } from '../../icons';

/** `stays` are those of its row. The block is taller where one is drawn over it. */
export function BlockBar({ block, unit, stays }) {
  const { t, days, dayWidth, onPressBlock } = useGrid();
  const frame = getSpanFrame(block, dayWidth);
  const labelFrame = getSpanFrame(findUncoveredSpan(block, stays, days) ?? block, dayWidth);
  const { style, fits } = useBarLayout(labelFrame);
  const { channelName, channelKind } = block;
  const reason = channelName ?? t(`blocks.reasons.${block.reason}`);
  const text = [
    joinDetails(t('blocks.blocked'), reason),
    channelName ? t('blocks.blocked') : reason,
  ].find((candidate) => fits(candidate, [CHANNEL_MARK_SIZE]));
  const dates = formatDateRange(block.from, block.to);
  return (
    <GridTouchable
      frame={frame}
      aria-label={[t('blocks.blocked'), reason, unit.name, dates].join(', ')}
      onPress={() => onPressBlock({ unit, block })}
    >
      <BarShape
        tint="purple"
        isStartCut={block.firstColumn < 0}
        isEndCut={block.lastColumn >= days.length}
        style={[
          style,
          stays.some((stay) => isOverlapping(stay, block)) && styles.behindStay,
          labelFrame.left > frame.left && { paddingLeft: labelFrame.left - frame.left + 4 },
        ]}
      >
        <BarLabel frame={labelFrame}>
          {channelName ? (
            <ChannelMark kind={channelKind} name={channelName} />
          ) : (
            <Icon name={BLOCK_REASON_ICONS[block.reason]} size={BAR_ICON_SIZE} color="purple" />
          )}
          {text && <BarText tint="purple">{text}</BarText>}
        </BarLabel>
      </BarShape>
    </GridTouchable>
  );
}

/** Returns the first run of the columns of `block` that none of `stays` covers, if any. */
function findUncoveredSpan(block, stays, days) {
  const isUncovered = (column) =>
    coversColumn(block, column) && !stays.some((stay) => coversColumn(stay, column));
  const firstColumn = [...days.keys()].find(isUncovered);
  if (firstColumn === undefined) return undefined;
  let lastColumn = firstColumn;
  while (isUncovered(lastColumn + 1)) lastColumn += 1;
  return { firstColumn, lastColumn };
}

const styles = StyleSheet.create({ behindStay: { height: ROW_HEIGHT - 3 } });
