import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { DateTicks, GridLines } from './axes';
import { ChartFrame } from './ChartFrame';
import { useMarkStyles } from './Legend';
import { useTheme } from '../../../../theme';
import {
  calculateMovingAverage,
  chooseWindowSize,
  createLineScale,
  listDateTicks,
} from '../../chartGeometry';

const HEIGHT = 136;

function createScale(dayCount, width) {
  return createLineScale(dayCount, { left: 42, right: width - 8, top: 12, bottom: HEIGHT - 22 });
}

/** Returns the `[index, percentage]` pairs of the smoothed line. */
function listPoints(percentages) {
  return [...calculateMovingAverage(percentages, chooseWindowSize(percentages.length)).entries()];
}

const getPercentages = (days) => days.map((day) => day.occupancyPct);

/** `onSelect` gets the index of the day under a tap or a drag. `selectedIndex` can be null. */
export function OccupancyLineChart({ selectedIndex, onSelect, summary, ...plotProps }) {
  const { days } = plotProps;
  return (
    <ChartFrame
      height={HEIGHT}
      summary={summary}
      onTouch={(x, width) => onSelect(createScale(days.length, width).findNearestIndex(x))}
    >
      {(width) => (
        <>
          <Plot width={width} {...plotProps} />
          {selectedIndex !== null && (
            <Cursor
              scale={createScale(days.length, width)}
              point={listPoints(getPercentages(days))[selectedIndex]}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}

/** The axes and lines. It is memoized, because its parent renders on every step of a drag. */
const Plot = memo(function Plot({ width, days, previousPercentages, today }) {
  // Renders the labels again when the language changes.
  useTranslation();
  const marks = useMarkStyles();
  const scale = createScale(days.length, width);
  const points = listPoints(getPercentages(days));
  const pastPoints = points.filter(([index]) => days[index].date <= today);
  const futurePoints = points.filter(([index]) => days[index].date >= today);

  return (
    <Svg width="100%" height="100%">
      <GridLines scale={scale} />
      <DateTicks scale={scale} ticks={listDateTicks(days.map((day) => day.date))} />
      {previousPercentages && (
        <Path d={scale.buildLinePath(listPoints(previousPercentages))} {...marks.lastYearLine} />
      )}
      {futurePoints.length > 0 && (
        <Path d={scale.buildLinePath(futurePoints)} {...marks.softLine} />
      )}
      {pastPoints.length > 0 && (
        <>
          <Path d={scale.buildAreaPath(pastPoints)} {...marks.area} fillOpacity={0.14} />
          <Path d={scale.buildLinePath(pastPoints)} {...marks.line} />
        </>
      )}
    </Svg>
  );
});

function Cursor({ scale, point: [index, percentage] }) {
  const { colors } = useTheme();
  const [x, y] = [scale.getX(index), scale.getY(percentage)];
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Line x1={x} x2={x} y1={y} y2={scale.bottom} stroke={colors.text} strokeDasharray={[2, 2]} />
      <Circle cx={x} cy={y} r={5} fill={colors.text} stroke={colors.surface} strokeWidth={2} />
    </Svg>
  );
}
