import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { fonts, useTheme } from '../../../../theme';
import { formatPercentage } from '../../../../utils/numberFormats';
import { calculateMovingAverage, chooseWindowSize, listDateTicks } from '../../chartGeometry';

const GRID_PERCENTAGES = [0, 50, 100];
const LABEL_CHARACTER_WIDTH = 5;

export function useLineStyles() {
  const { colors } = useTheme();
  return {
    current: { fill: 'none', stroke: colors.primary, strokeWidth: 2.25, strokeLinejoin: 'round' },
    previous: { fill: 'none', stroke: colors.textMuted, strokeWidth: 1, strokeDasharray: [3, 3] },
  };
}

/** The axes and lines. It is memoized, because its parent renders on every step of a drag. */
export const OccupancyPlot = memo(function OccupancyPlot({ days, previousPercentages, scale }) {
  // Renders the labels again when the language changes.
  useTranslation();
  const { colors } = useTheme();
  const lineStyles = useLineStyles();
  const labelStyle = { fill: colors.textMuted, fontFamily: fonts.regular, fontSize: 11 };
  const percentages = days.map((day) => day.occupancyPct);
  const windowSize = chooseWindowSize(days.length);
  const buildPath = (values) => scale.buildLinePath(calculateMovingAverage(values, windowSize));

  function renderGridLine(percentage) {
    const y = scale.getY(percentage);
    return (
      <Fragment key={percentage}>
        <Line x1={scale.left} x2={scale.right} y1={y} y2={y} stroke={colors.border} />
        <SvgText {...labelStyle} x={scale.left - 5} y={y + 4} textAnchor="end">
          {formatPercentage(percentage, 0)}
        </SvgText>
      </Fragment>
    );
  }

  function renderTick({ index, label }) {
    // A long label at the right edge moves left, so that it is not clipped.
    const maxX = scale.right - (label.length * LABEL_CHARACTER_WIDTH) / 2;
    const x = Math.min(scale.getX(index), maxX);
    return (
      <SvgText key={index} {...labelStyle} x={x} y={scale.bottom + 18} textAnchor="middle">
        {label}
      </SvgText>
    );
  }

  return (
    <Svg width="100%" height="100%">
      {GRID_PERCENTAGES.map(renderGridLine)}
      {listDateTicks(days.map((day) => day.date)).map(renderTick)}
      <Path d={scale.buildAreaPath(percentages)} fill={colors.primary} fillOpacity={0.14} />
      {previousPercentages && <Path d={buildPath(previousPercentages)} {...lineStyles.previous} />}
      <Path d={buildPath(percentages)} {...lineStyles.current} />
    </Svg>
  );
});
