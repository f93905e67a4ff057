import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../../../theme';

/** A decorative bar that fills its track at `maxValue`. */
export function HorizontalBar({ value, maxValue, height }) {
  const { colors } = useTheme();
  const shape = { height, rx: height / 2 };
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect {...shape} width="100%" fill={colors.surfaceMuted} />
      {value > 0 && (
        <Rect {...shape} width={`${(100 * value) / maxValue}%`} fill={colors.primary} />
      )}
    </Svg>
  );
}
