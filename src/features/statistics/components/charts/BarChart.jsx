import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { ChartLabel, GridLines, LABEL_CHARACTER_WIDTH } from './axes';
import { ChartFrame } from './ChartFrame';
import { useMarkStyles } from './Legend';
import { useTheme } from '../../../../theme';
import { chooseAxisMaximum, createLineScale } from '../../chartGeometry';

const HEIGHT = 176;
const MAX_BAR_WIDTH = 36;
// More bars have an axis in place of a label each.
const MAX_LABELLED_BAR_COUNT = 12;
const AXIS_WIDTH = 42;

function buildBarPath(x, width, top, bottom) {
  const radius = Math.min(5, width / 3, bottom - top);
  const corner = `a${radius},${radius} 0 0 1`;
  return [
    `M${x},${bottom}V${top + radius}`,
    `${corner} ${radius},${-radius}h${width - 2 * radius}`,
    `${corner} ${radius},${radius}V${bottom}Z`,
  ].join('');
}

/**
 * `bars` are `{ value, stayedShare, lastYearValue, tickLabel, isCurrent }`. `onSelect` gets the
 * index of a touched bar, or null when the selected one is tapped again.
 */
export function BarChart({ bars, formatLabel, selectedIndex, onSelect, summary }) {
  const { colors } = useTheme();
  const marks = useMarkStyles();
  const hasAxis = bars.length > MAX_LABELLED_BAR_COUNT;
  const left = hasAxis ? AXIS_WIDTH : 0;
  const highestValue = Math.max(1, ...bars.flatMap((bar) => [bar.value, bar.lastYearValue ?? 0]));
  const maxValue = hasAxis ? chooseAxisMaximum(highestValue) : highestValue;
  const getSlotWidth = (width) => (width - left) / bars.length;

  function selectBarAt(x, width, isTap) {
    const slotIndex = Math.floor((x - left) / getSlotWidth(width));
    const index = Math.min(Math.max(slotIndex, 0), bars.length - 1);
    onSelect(isTap && index === selectedIndex ? null : index);
  }

  function renderChart(width) {
    const bottom = HEIGHT - 22;
    const scale = createLineScale(bars.length, { left, right: width, top: 18, bottom });
    const getY = (value) => scale.getY((100 * value) / maxValue);
    const slotWidth = getSlotWidth(width);
    const barWidth = Math.min(0.7 * slotWidth, MAX_BAR_WIDTH);
    const longestTick = Math.max(...bars.map((bar) => bar.tickLabel.length));
    const tickStep = Math.ceil(
      ((longestTick + (hasAxis ? 3 : 1)) * LABEL_CHARACTER_WIDTH) / slotWidth,
    );

    function renderBar({ value, stayedShare, lastYearValue, tickLabel, isCurrent }, index) {
      const center = left + (index + 0.5) * slotWidth;
      const x = center - barWidth / 2;
      const [top, stayedTop] = [getY(value), getY(value * stayedShare)];
      const markerY = getY(lastYearValue ?? 0);
      return (
        <G key={index}>
          {index === selectedIndex && (
            <Rect
              x={center - slotWidth / 2}
              y={0}
              width={slotWidth}
              height={HEIGHT}
              rx={Math.min(6, slotWidth / 2)}
              fill={colors.border}
              fillOpacity={0.7}
            />
          )}
          {value > 0 && (
            <Path
              d={buildBarPath(x, barWidth, top, bottom)}
              {...(stayedShare === 1 ? marks.area : marks.softArea)}
            />
          )}
          {stayedShare > 0 && stayedShare < 1 && (
            <Rect
              x={x}
              y={stayedTop}
              width={barWidth}
              height={bottom - stayedTop}
              {...marks.area}
            />
          )}
          {lastYearValue > 0 && (
            <Line
              x1={hasAxis ? x + 0.5 : x - 1}
              x2={x + barWidth + (hasAxis ? -0.5 : 1)}
              y1={markerY}
              y2={markerY}
              {...marks.marker}
            />
          )}
          {!hasAxis && value > 0 && (
            <ChartLabel x={center} y={Math.min(top, markerY) - 6} color="text">
              {formatLabel(value)}
            </ChartLabel>
          )}
          {index % tickStep === 0 && (
            <ChartLabel
              x={Math.min(center, width - (tickLabel.length * LABEL_CHARACTER_WIDTH) / 2 - 1)}
              y={bottom + 17}
              color={isCurrent ? 'primary' : 'textMuted'}
              isStrong={isCurrent}
            >
              {tickLabel}
            </ChartLabel>
          )}
        </G>
      );
    }

    return (
      <Svg width="100%" height="100%">
        <GridLines
          scale={scale}
          percentages={hasAxis ? undefined : [0]}
          formatLabel={(percentage) => hasAxis && formatLabel((maxValue * percentage) / 100)}
        />
        {bars.map(renderBar)}
      </Svg>
    );
  }

  return (
    <ChartFrame height={HEIGHT} summary={summary} onTouch={selectBarAt}>
      {renderChart}
    </ChartFrame>
  );
}
