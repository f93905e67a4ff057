import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MovePriceOptions } from './MovePriceOptions';
import {
  Button,
  Column,
  ErrorNotice,
  Icon,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../../../components';
import { createStyles, radii, spacing } from '../../../../theme';
import { formatDate, formatDateRange } from '../../../../utils/dateFormats';
import { describeViolations } from '../../../../utils/refusalMessages';
import { PostponementWarning } from '../../../registration/components/CancellationWarning';
import { useMoveMutation } from '../../hooks/useMoveMutation';

/** Confirms the move of a dropped bar. `onSettle` takes whether the stay moved. */
export function MoveSheet({ move, isOpen, onSettle }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => onSettle(false)}
      title={t('calendar.move.title')}
      subtitle={move.proposal.reservation.mainGuestName}
    >
      <MoveConfirmation move={move} onSettle={onSettle} />
    </Sheet>
  );
}

function MoveConfirmation({ move, onSettle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const mutation = useMoveMutation(move, onSettle);
  const [newPrice, setNewPrice] = useState(null);
  const { reservation, arrival, departure, fromDate, violations } = move.proposal;
  const isPartial = fromDate > arrival;
  const needsOverride = violations.length > 0;

  return (
    <>
      <Row>
        <StayLocation
          label={t('calendar.move.from')}
          unit={move.sourceUnit}
          dates={formatDateRange(isPartial ? fromDate : reservation.arrival, reservation.departure)}
        />
        <Icon name="arrow-right" color="primary" />
        <StayLocation
          label={t('calendar.move.to')}
          unit={move.targetUnit}
          dates={formatDateRange(fromDate, departure)}
          style={styles.target}
        />
      </Row>
      {isPartial && (
        <Notice
          tint="blue"
          message={t('calendar.move.earlierNightsStay', { date: formatDate(fromDate) })}
        />
      )}
      <PostponementWarning reservation={reservation} arrival={arrival} />
      <MovePriceOptions proposal={move.proposal} value={newPrice} onChange={setNewPrice} />
      {needsOverride && (
        <Notice
          tint="amber"
          title={t('reservationForm.restrictionsTitle')}
          message={describeViolations(violations)}
        />
      )}
      {mutation.isOutcomeUnknown && <ErrorNotice error={mutation.error} />}
      <Column gap="sm">
        <Button
          label={needsOverride ? t('calendar.move.override') : t('calendar.move.confirm')}
          requiresConnection
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ version: reservation.version, totalPrice: newPrice })}
        />
        <Button
          label={mutation.isOutcomeUnknown ? t('common.close') : t('common.cancel')}
          variant="neutral"
          disabled={mutation.isPending}
          onPress={() => onSettle(false)}
        />
      </Column>
    </>
  );
}

function StayLocation({ label, unit, dates, style }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.location, style]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" numberOfLines={2}>
        {unit.name}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {dates}
      </Text>
    </View>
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
