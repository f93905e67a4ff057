import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarLabel } from './BarLabel';
import { Hatching } from './Hatching';
import { Touchable } from '../../../../components';
import { createStyles } from '../../../../theme';
import { formatDateRange } from '../../../../utils/dateFormats';
import { getSpanFrame } from '../../gridMetrics';
import { useGrid } from '../../hooks/useGrid';
import { BLOCK_REASON_ICONS } from '../../icons';

// Taller than a stay's bar, so that it shows behind one.
const BLOCK_HEIGHT = 46;

export function BlockBar({ block, unitName, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = getSpanFrame(block, useGrid().dayWidth);
  const reason = t(`blocks.reasons.${block.reason}`);
  const dates = formatDateRange(block.from, block.to);
  return (
    <Touchable
      aria-label={[t('blocks.blocked'), reason, unitName, dates].join(', ')}
      onPress={onPress}
      style={[styles.touchTarget, frame]}
    >
      <BlockShape width={frame.width - 3} height={BLOCK_HEIGHT}>
        <BarLabel
          frame={frame}
          icon={BLOCK_REASON_ICONS[block.reason]}
          color="purple"
          getText={(maxLength) => (reason.length <= maxLength ? reason : '')}
        />
      </BlockShape>
    </Touchable>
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
  touchTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    paddingLeft: 1,
    justifyContent: 'center',
  },
  shape: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.tints.purple.background,
  },
}));
