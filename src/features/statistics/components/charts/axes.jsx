import { Fragment } from 'react';
import { Line, Text as SvgText } from 'react-native-svg';

import { fonts, useForegroundColor, useTheme } from '../../../../theme';
import { formatPercentage } from '../../../../utils/numberFormats';

export const LABEL_CHARACTER_WIDTH = 6;

/** `color` is a colour token or a tint name. */
export function ChartLabel({ color = 'textMuted', isStrong = false, ...props }) {
  return (
    <SvgText
      fill={useForegroundColor(color)}
      fontFamily={isStrong ? fonts.bold : fonts.regular}
      fontSize={11}
      textAnchor="middle"
      {...props}
    />
  );
}

/** Labelled lines at `percentages` of the height of `scale`. */
export function GridLines({
  scale,
  percentages = [0, 50, 100],
  formatLabel = (percentage) => formatPercentage(percentage, 0),
}) {
  const { colors } = useTheme();
  return percentages.map((percentage) => {
    const y = scale.getY(percentage);
    return (
      <Fragment key={percentage}>
        <Line x1={scale.left} x2={scale.right} y1={y} y2={y} stroke={colors.border} />
        <ChartLabel x={scale.left - 5} y={y + 4} textAnchor="end">
          {formatLabel(percentage)}
        </ChartLabel>
      </Fragment>
    );
  });
}

/** `ticks` are `{ index, label }`. */
export function DateTicks({ scale, ticks }) {
  return ticks.map(({ index, label }) => {
    // A long label at the right edge moves left, so that it is not clipped.
    const maxX = scale.right + 8 - (label.length * LABEL_CHARACTER_WIDTH) / 2;
    return (
      <ChartLabel key={index} x={Math.min(scale.getX(index), maxX)} y={scale.bottom + 18}>
        {label}
      </ChartLabel>
    );
  });
}
