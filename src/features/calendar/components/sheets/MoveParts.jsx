// The parts that the confirmations of a move and of a swap share.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Column, ErrorNotice, Icon, Notice, Row, Text } from '../../../../components';
import { createStyles, radii, spacing } from '../../../../theme';
import { formatDateRange } from '../../../../utils/dateFormats';
import { shiftDate } from '../../../../utils/dates';
import { describeViolations } from '../../../../utils/refusalMessages';
import { PIN_ICON } from '../../icons';

/** Formats the nights `fromDate` to `toDate` like a stay, from arrival to departure. */
function formatMovedNights({ fromDate, toDate }) {
  return formatDateRange(fromDate, shiftDate(toDate, 1));
}

/** `move` is a ProposedMove. Without `sourceDates`, its nights keep their dates. */
export function MoveRoute({ move, sourceDates }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = formatMovedNights(move);
  return (
    <Row>
      <StayLocation
        label={t('calendar.move.from')}
        unitName={move.sourceUnitName}
        dates={sourceDates ?? dates}
      />
      <Icon name="arrow-right" color="primary" />
      <StayLocation
        label={t('calendar.move.to')}
        unitName={move.targetUnitName}
        dates={dates}
        style={styles.target}
      />
    </Row>
  );
}

function StayLocation({ label, unitName, dates, style }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.location, style]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title">{unitName}</Text>
      <Text variant="secondary" color="textSecondary">
        {dates}
      </Text>
    </View>
  );
}

/** Says so if the nights `fromDate` to `toDate` are not the whole stay. */
export function PartialMoveNotice({ move, stay: { arrival, departure } }) {
  const { t } = useTranslation();
  if (move.fromDate === arrival && shiftDate(move.toDate, 1) === departure) return null;
  const message = t('calendar.move.partial', {
    dates: formatMovedNights(move),
    stayDates: formatDateRange(arrival, departure),
  });
  return <Notice tint="blue" message={message} />;
}

function leavesPinnedUnit({ reservation, sourceUnitName, targetUnitName }) {
  return reservation.isPinned && sourceUnitName !== targetUnitName;
}

export function hasMoveWarning(move) {
  return leavesPinnedUnit(move) || move.violations.length > 0;
}

export function MoveWarnings({ move }) {
  const { t } = useTranslation();
  return (
    <>
      {leavesPinnedUnit(move) && (
        <Notice
          tint="amber"
          icon={PIN_ICON}
          message={t('calendar.move.pinned', { unitName: move.sourceUnitName })}
        />
      )}
      {move.violations.length > 0 && (
        <Notice
          tint="amber"
          title={t('reservationForm.restrictionsTitle')}
          message={describeViolations(move.violations)}
        />
      )}
    </>
  );
}

export function MoveButtons({ label, mutation, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      {mutation.isOutcomeUnknown && <ErrorNotice error={mutation.error} />}
      <Column gap="sm">
        <Button
          label={label}
          requiresConnection
          isLoading={mutation.isPending}
          onPress={onConfirm}
        />
        <Button
          label={mutation.isOutcomeUnknown ? t('common.close') : t('common.cancel')}
          variant="neutral"
          disabled={mutation.isPending}
          onPress={onCancel}
        />
      </Column>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  location: {
    flex: 1,
    alignSelf: 'stretch',
    padding: spacing.md,
    gap: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { backgroundColor: colors.tints.green.background },
}));
