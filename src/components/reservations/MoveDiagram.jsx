import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormats';
import { countDaysBetween, shiftDate } from '../../utils/dates';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const MAX_SIDE_BY_SIDE_NIGHT_COUNT = 6;
// A name fits a bar of this share of a panel, side by side and at full width.
const MIN_SIDE_BY_SIDE_BAR_SHARE = 0.3;
const MIN_LABELLED_BAR_SHARE = 0.15;
const MAX_DAY_LABEL_COUNT = 9;
const TRACK_HEIGHT = 26;
const TEXT_COLORS = { new: 'onPrimary', moved: 'blue', neighbor: 'textSecondary' };

/** Returns the nights of `stays`, and one more at each end at which one of `neighbors` continues. */
function findRange(stays, neighbors) {
  const dates = stays.flatMap(({ arrival, departure }) => [arrival, departure]).sort();
  const isHeld = (night) =>
    neighbors.some((stay) => stay.arrival <= night && night < stay.departure);
  const nightBefore = shiftDate(dates[0], -1);
  const start = isHeld(nightBefore) ? nightBefore : dates[0];
  const end = shiftDate(dates.at(-1), isHeld(dates.at(-1)) ? 1 : 0);
  return { start, nightCount: countDaysBetween(start, end) };
}

/** Returns the start and the width of `stay`, clipped to `range`, as shares of it. */
function measureBar({ arrival, departure }, range) {
  const getPosition = (date) =>
    Math.min(Math.max(countDaysBetween(range.start, date) / range.nightCount, 0), 1);
  const left = getPosition(arrival);
  return { left, share: getPosition(departure) - left };
}

function fitsSideBySide(stays, range) {
  const shares = stays.map((stay) => measureBar(stay, range).share).filter(Boolean);
  return (
    range.nightCount <= MAX_SIDE_BY_SIDE_NIGHT_COUNT &&
    Math.min(...shares) >= MIN_SIDE_BY_SIDE_BAR_SHARE
  );
}

/** Draws the units of a reassignment, with their other stays, before and after its moves. */
export function MoveDiagram({ alternative: { moves, parts, neighbors } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const newStay = { ...parts[0], kind: 'new' };
  const movedStays = moves.map((move) => ({ ...move, kind: 'moved' }));
  const originalStays = movedStays.map((move) => ({
    ...move,
    unitId: move.previousUnitId,
    unitName: move.previousUnitName,
  }));
  const otherStays = neighbors.map((stay) => ({ ...stay, kind: 'neighbor' }));
  const changedStays = [newStay, ...movedStays, ...originalStays];
  const unitNamesById = new Map(changedStays.map(({ unitId, unitName }) => [unitId, unitName]));
  const range = findRange(changedStays, neighbors);

  const names = <UnitNames names={[...unitNamesById.values()]} />;
  const renderPanel = (name, stays) => (
    <Panel
      title={t(`reservationForm.alternatives.${name}`)}
      unitIds={[...unitNamesById.keys()]}
      stays={[...otherStays, ...stays]}
      range={range}
    />
  );
  const before = renderPanel('before', originalStays);
  const after = renderPanel('after', [newStay, ...movedStays]);

  return (
    <Column aria-hidden gap="sm" style={styles.diagram}>
      {isCompact || !fitsSideBySide([...changedStays, ...neighbors], range) ? (
        <>
          <Row style={styles.panels}>
            {names}
            {before}
          </Row>
          <Row style={styles.panels}>
            {names}
            {after}
          </Row>
        </>
      ) : (
        <Row gap="xs" style={styles.panels}>
          {names}
          {before}
          <View style={styles.arrow}>
            <Icon name="arrow-right" size={14} color="textMuted" />
          </View>
          {after}
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {t('reservationForm.alternatives.keepsDates')}
      </Text>
    </Column>
  );
}

function Label(props) {
  return (
    <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...props} />
  );
}

function UnitNames({ names }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.unitNames}>
      {names.map((name) => (
        <View key={name} style={styles.unitName}>
          <Label color="textSecondary">{name}</Label>
        </View>
      ))}
    </Column>
  );
}

function Panel({ title, unitIds, stays, range }) {
  const styles = useStyles();
  const labelStep = Math.ceil(range.nightCount / MAX_DAY_LABEL_COUNT);
  const labelledDates = Array.from(
    { length: Math.ceil(range.nightCount / labelStep) },
    (_, index) => shiftDate(range.start, index * labelStep),
  );
  const labelStyle = { width: `${(100 * labelStep) / range.nightCount}%` };
  return (
    <Column gap="xs" isFlexible>
      <Text variant="captionStrong">{title}</Text>
      <View style={styles.axis}>
        {labelledDates.map((date) => (
          <Label key={date} color="textSecondary" isCentered={labelStep === 1} style={labelStyle}>
            {formatDate(date, 'day')}
          </Label>
        ))}
      </View>
      {unitIds.map((unitId) => (
        <View key={unitId} style={styles.track}>
          {stays
            .filter((stay) => stay.unitId === unitId)
            .map((stay) => (
              <StayBar key={stay.arrival} stay={stay} range={range} />
            ))}
        </View>
      ))}
    </Column>
  );
}

function StayBar({ stay, range }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, mainGuestName } = stay;
  const { left, share } = measureBar(stay, range);
  if (share === 0) return null;
  const label = mainGuestName?.split(' ').at(-1) ?? t('reservationForm.alternatives.newStay');
  return (
    <View style={[styles.bar, styles[kind], { left: `${100 * left}%`, width: `${100 * share}%` }]}>
      {share >= MIN_LABELLED_BAR_SHARE && <Label color={TEXT_COLORS[kind]}>{label}</Label>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  diagram: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  panels: { alignItems: 'flex-end' },
  unitNames: { maxWidth: '26%' },
  unitName: { height: TRACK_HEIGHT, justifyContent: 'center' },
  arrow: { marginBottom: TRACK_HEIGHT - 5 },
  axis: { flexDirection: 'row' },
  track: { height: TRACK_HEIGHT, borderRadius: 6, backgroundColor: colors.surface },
  bar: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: 6,
    borderWidth: 1,
    overflow: 'hidden',
  },
  new: { borderColor: colors.primary, backgroundColor: colors.primary },
  moved: {
    borderColor: colors.tints.blue.foreground,
    backgroundColor: colors.tints.blue.background,
  },
  neighbor: { borderColor: colors.surface, backgroundColor: colors.tints.grey.background },
}));
