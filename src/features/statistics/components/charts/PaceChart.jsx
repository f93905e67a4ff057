import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { ChartLabel, DateTicks, GridLines, LABEL_CHARACTER_WIDTH } from './axes';
import { ChartFrame } from './ChartFrame';
import { useMarkStyles } from './Legend';
import { useTheme } from '../../../../theme';
import { countDaysBetween, shiftDate } from '../../../../utils/dates';
import { createLineScale, listDateTicks } from '../../chartGeometry';
import { formatShare, getForecastShares } from '../../paceTexts';

const HEIGHT = 210;
const LABEL_HEIGHT = 13;

/** The share of a period that was booked on each date, up to its last night. */
export function PaceChart({ pace, summary }) {
  return (
    <ChartFrame height={HEIGHT} summary={summary}>
      {(width) => <Plot pace={pace} width={width} />}
    </ChartFrame>
  );
}

function Plot({ pace, width }) {
  const { colors } = useTheme();
  const marks = useMarkStyles();
  const firstDate = pace.curve[0].date;
  const getIndex = (date) => countDaysBetween(firstDate, date);
  const lastIndex = getIndex(pace.to);
  const dates = Array.from({ length: lastIndex + 1 }, (_, index) => shiftDate(firstDate, index));
  const bounds = { left: 42, right: width - 38, top: 10, bottom: HEIGHT - 22 };
  const scale = createLineScale(dates.length, bounds);
  const listPoints = (field) =>
    pace.curve
      .filter((point) => point[field] !== null)
      .map((point) => [getIndex(point.date), point[field]]);
  const [points, lastYearPoints] = [listPoints('bookedPct'), listPoints('lastYearPct')];
  const todayPoint = [Math.min(getIndex(pace.asOf), lastIndex), pace.bookedPct];
  const forecast = getForecastShares(pace);
  const buildPathTo = (...shares) =>
    scale.buildLinePath([todayPoint, ...shares.map((share) => [lastIndex, share])]);
  const monthX = scale.getX(getIndex(pace.from));

  return (
    <Svg width="100%" height="100%">
      <Rect
        x={monthX}
        y={scale.top}
        width={scale.right - monthX}
        height={scale.bottom - scale.top}
        fill={colors.surfaceMuted}
      />
      <GridLines scale={scale} percentages={[0, 25, 50, 75, 100]} />
      <DateTicks scale={scale} ticks={listDateTicks(dates)} />
      {forecast && (
        <>
          <Path d={`${buildPathTo(forecast.upper, forecast.lower)}Z`} {...marks.forecastArea} />
          <Path d={buildPathTo(forecast.expected)} {...marks.forecastLine} />
        </>
      )}
      {lastYearPoints.length > 0 && (
        <Path d={scale.buildLinePath(lastYearPoints)} {...marks.lastYearLine} />
      )}
      {points.length > 0 && <Path d={scale.buildLinePath(points)} {...marks.line} />}
      <EndLabels scale={scale} forecast={forecast} lastYearShare={pace.curve.at(-1).lastYearPct} />
      <TodayMarker scale={scale} point={todayPoint} />
    </Svg>
  );
}

function EndLabels({ scale, forecast, lastYearShare }) {
  const forecastY = forecast ? scale.getY(forecast.expected) : -Infinity;
  let lastYearY = scale.getY(lastYearShare);
  if (Math.abs(lastYearY - forecastY) < LABEL_HEIGHT) {
    const isAbove = lastYearY < forecastY && forecastY - LABEL_HEIGHT >= scale.top;
    lastYearY = forecastY + (isAbove ? -LABEL_HEIGHT : LABEL_HEIGHT);
  }
  const position = { x: scale.right + 5, textAnchor: 'start' };
  return (
    <>
      {forecast && (
        <ChartLabel {...position} y={forecastY + 4} color="blue" isStrong>
          {formatShare(forecast.expected)}
        </ChartLabel>
      )}
      {lastYearShare !== null && (
        <ChartLabel {...position} y={lastYearY + 4}>
          {formatShare(lastYearShare)}
        </ChartLabel>
      )}
    </>
  );
}

function TodayMarker({ scale, point: [index, share] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [x, y] = [scale.getX(index), scale.getY(share)];
  const label = t('statistics.todayValue', { value: formatShare(share) });
  const labelWidth = (label.length + 3) * LABEL_CHARACTER_WIDTH;
  const labelX = Math.max(x - labelWidth + 4, scale.left);
  const labelY = y - 32 < scale.top ? y + 12 : y - 32;
  return (
    <>
      <Line x1={x} x2={x} y1={y} y2={scale.bottom} stroke={colors.borderStrong} />
      <Circle cx={x} cy={y} r={5.5} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
      <Rect x={labelX} y={labelY} width={labelWidth} height={21} rx={6} fill={colors.text} />
      <ChartLabel x={labelX + labelWidth / 2} y={labelY + 14.5} color="surface" isStrong>
        {label}
      </ChartLabel>
    </>
  );
}
