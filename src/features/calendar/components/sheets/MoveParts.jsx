// The parts that the sheets of a move and of a swap share.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Column, ErrorNotice, Icon, Notice, Row, Text } from '../../../../components';
import { createStyles, radii, spacing } from '../../../../theme';
import { formatDateRange } from '../../../../utils/dateFormats';
import { shiftDate } from '../../../../utils/dates';
import { describeViolations } from '../../../../utils/refusalMessages';

/** Formats the nights `fromDate` to `toDate` like a stay, from arrival to departure. */
export function formatMovedNights({ fromDate, toDate }) {
  return formatDateRange(fromDate, shiftDate(toDate, 1));
}

/** `source` and `target` are each `{ unit, dates }`. */
export function MoveRoute({ source, target }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <StayLocation label={t('calendar.move.from')} {...source} />
      <Icon name="arrow-right" color="primary" />
      <StayLocation label={t('calendar.move.to')} {...target} style={styles.target} />
    </Row>
  );
}

function StayLocation({ label, unit, dates, style }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.location, style]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title">{unit.name}</Text>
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

export function ViolationNotice({ violations }) {
  const { t } = useTranslation();
  if (violations.length === 0) return null;
  return (
    <Notice
      tint="amber"
      title={t('reservationForm.restrictionsTitle')}
      message={describeViolations(violations)}
    />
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
