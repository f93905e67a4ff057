import Animated from 'react-native-reanimated';

import { createStyles } from '../../../../theme';
import { ROW_HEIGHT } from '../../gridMetrics';

/** Outlines nights of one row. `style` positions it, and can be animated. */
export function SelectionFrame({ style }) {
  return <Animated.View style={[useStyles().frame, style]} />;
}

const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    height: ROW_HEIGHT - 1,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.selection,
    pointerEvents: 'none',
  },
}));
