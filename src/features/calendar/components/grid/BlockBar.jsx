import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarLabel } from './BarLabel';
import { GridTouchable } from './GridTouchable';
import { Hatching } from './Hatching';
import { createStyles } from '../../../../theme';
import { formatDateRange } from '../../../../utils/dateFormats';
import { getSpanFrame } from '../../gridMetrics';
import { useGrid } from '../../hooks/useGrid';
import { getBlockIcon } from '../../icons';

// Exceeds the height of a StayBar, so that a block is visible behind one.
const BLOCK_HEIGHT = 46;

export function BlockBar({ block, unitName, onPress }) {
  const { t } = useTranslation();
  const { dayWidth } = useGrid();
  const frame = getSpanFrame(block, dayWidth);
  const labelFrame = getSpanFrame({ ...block, firstColumn: block.labelColumn }, dayWidth);
  const reason = block.channelName ?? t(`blocks.reasons.${block.reason}`);
  const dates = formatDateRange(block.from, block.to);
  return (
    <GridTouchable
      frame={frame}
      aria-label={[t('blocks.blocked'), reason, unitName, dates].join(', ')}
      onPress={onPress}
    >
      <BlockShape width={frame.width - 3} height={BLOCK_HEIGHT}>
        <BarLabel
          frame={labelFrame}
          style={{ marginLeft: labelFrame.left - frame.left }}
          icon={getBlockIcon(block)}
          color="purple"
          getText={(maxLength) => (reason.length <= maxLength ? reason : '')}
        />
      </BlockShape>
    </GridTouchable>
  );
}

export function BlockShape({ width, height, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.shape, { width, height }]}>
      <Hatching width={width} height={height} color="blockHatching" lineWidth={2} />
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  shape: {
    marginLeft: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.tints.purple.background,
  },
}));
