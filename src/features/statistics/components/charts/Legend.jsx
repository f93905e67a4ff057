import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Row, Text } from '../../../../components';
import { spacing, useTheme } from '../../../../theme';

/** The SVG attributes of each kind of line and area, which a chart shares with its legend. */
export function useMarkStyles() {
  const { colors } = useTheme();
  const line = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };
  const forecastColor = colors.tints.blue.foreground;
  return {
    line: { ...line, stroke: colors.primary, strokeWidth: 2.25 },
    softLine: { ...line, stroke: colors.chartSoft, strokeWidth: 2.25 },
    lastYearLine: { ...line, stroke: colors.textMuted, strokeWidth: 1.25, strokeDasharray: [1, 3] },
    forecastLine: { ...line, stroke: forecastColor, strokeWidth: 1.5, strokeDasharray: [4, 3] },
    marker: { ...line, stroke: colors.text, strokeWidth: 2 },
    area: { fill: colors.primary },
    softArea: { fill: colors.chartSoft },
    forecastArea: { fill: colors.chartSeries[1], fillOpacity: 0.35 },
  };
}

/** `items` are `{ mark, label, isVertical? }`, where `mark` is a key of `useMarkStyles`. */
export function Legend({ items }) {
  const markStyles = useMarkStyles();

  function renderSwatch({ mark, isVertical }) {
    const style = markStyles[mark];
    if (!style.stroke) return <Rect x={2} y={1} width={10} height={10} rx={3} {...style} />;
    const ends = isVertical ? { x1: 7, x2: 7, y1: 1, y2: 11 } : { x1: 1, x2: 13, y1: 6, y2: 6 };
    return <Line {...ends} {...style} />;
  }

  return (
    <Row gap="md" isWrapping style={styles.legend}>
      {items.filter(Boolean).map((item) => (
        <Row key={item.mark} gap="xs" style={styles.item}>
          <Svg aria-hidden width={14} height={12}>
            {renderSwatch(item)}
          </Svg>
          <Text variant="caption" color="textSecondary">
            {item.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: spacing.xs }, item: { maxWidth: '100%' } });
