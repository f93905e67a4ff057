import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../../components';
import { useTheme } from '../../../theme';
import { formatPercentage } from '../../../utils/numberFormats';

const SIZE = 96;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** `percentage` is from 0 to 100, or null for a ring without a value. */
export function OccupancyRing({ percentage }) {
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {percentage > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {percentage !== null && (
        <Text variant="figure" maxFontSizeMultiplier={1.1}>
          {formatPercentage(percentage, 0)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
