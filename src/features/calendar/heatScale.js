const LEVEL_COUNT = 4;
// The levels divide the first half of the units. With more than that free, a night is plainly open.
const UNITS_PER_STEP = 6;

/**
 * Returns the ranges of free units that the month view tints alike, as `{ minCount, label,
 * colorIndex }`. `colorIndex` is an index of `colors.heatScale`, whose last colour is no tint.
 */
export function buildHeatLevels(unitCount) {
  const exactStep = Math.max(1, Math.round(unitCount / UNITS_PER_STEP));
  const step = exactStep > 5 ? 5 * Math.round(exactStep / 5) : exactStep;
  const levelCount = Math.max(1, Math.min(LEVEL_COUNT, unitCount));
  return Array.from({ length: levelCount }, (_, index) => {
    const minCount = index * step + 1;
    if (index === levelCount - 1) {
      const label = minCount < unitCount ? `${minCount}+` : `${minCount}`;
      return { minCount, label, colorIndex: LEVEL_COUNT - 1 };
    }
    const label = step === 1 ? `${minCount}` : `${minCount}–${minCount + step - 1}`;
    return { minCount, label, colorIndex: index };
  });
}
