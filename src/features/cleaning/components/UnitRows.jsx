import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AccessoryRow,
  Icon,
  Row,
  RowButton,
  StatusPill,
  Text,
  TextButton,
} from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { getDateTimeInTimeZone } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeTask, getTaskStatus } from '../cleaningList';

const MIN_TASK_TEXT_WIDTH = 150;

/** `day` is an item of `listDays`, and `actions` the result of `useCleaningActions`. */
export function TaskRow({ task, day, actions }) {
  const { t } = useTranslation();
  const status = getTaskStatus(task, day);
  const [departureText, guestsText] = describeTask(task, day, useCurrentProperty());
  const isUrgent = task.urgency === 'arrival';
  const button = day.isCurrent && (
    <RowButton
      label={t('cleaning.markClean')}
      aria-label={t('cleaning.markCleanLabel', { unitName: task.unitName })}
      icon="broom"
      isPrimary={task === day.tasks.find(({ presence }) => presence !== 'departing')}
      isLoading={actions.pendingUnitIds.includes(task.unitId)}
      disabled={actions.isPaused}
      onPress={() => actions.markClean(task)}
    />
  );
  return (
    <AccessoryRow accessory={button} minTextWidth={MIN_TASK_TEXT_WIDTH} style={styles.task}>
      <Row isWrapping style={styles.title}>
        <Text variant="section">{task.unitName}</Text>
        {status && <StatusPill {...status} isCompact />}
      </Row>
      {Boolean(departureText || guestsText) && (
        <Text variant="secondary" color="textSecondary">
          {departureText}
          {departureText && guestsText && ' · '}
          <Text
            variant={isUrgent ? 'label' : 'secondary'}
            color={isUrgent ? 'text' : 'textSecondary'}
          >
            {guestsText}
          </Text>
        </Text>
      )}
    </AccessoryRow>
  );
}

export function CleanedRow({ item, actions }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentProperty();
  const { cleanedAt, userName } = item.cleaning;
  const time = formatDate(getDateTimeInTimeZone(cleanedAt, timeZone), 'time');
  const button = (
    <TextButton
      label={t('cleaning.undo')}
      aria-label={t('cleaning.undoLabel', { unitName: item.unitName })}
      requiresConnection
      disabled={actions.isPaused || actions.pendingUnitIds.includes(item.unitId)}
      onPress={() => actions.undoCleaning(item)}
    />
  );
  return (
    <Row gap="md" style={styles.item}>
      <Icon name="check-circle" size={22} color="primary" />
      <AccessoryRow isFlexible accessory={button}>
        <Text variant="title">{item.unitName}</Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(t('cleaning.cleanedAt', { time }), userName)}
        </Text>
      </AccessoryRow>
    </Row>
  );
}

export function IdleRow({ item, actions }) {
  const { t } = useTranslation();
  const button = (
    <TextButton
      label={t('cleaning.markDirty')}
      aria-label={t('cleaning.markDirtyLabel', { unitName: item.unitName })}
      requiresConnection
      disabled={actions.isPaused || actions.pendingUnitIds.includes(item.unitId)}
      onPress={() => actions.markDirty(item)}
    />
  );
  return (
    <AccessoryRow accessory={button} style={styles.item}>
      <Text variant="title">{item.unitName}</Text>
    </AccessoryRow>
  );
}

const styles = StyleSheet.create({
  task: { paddingVertical: spacing.md },
  title: { rowGap: 2, marginVertical: 2 },
  item: { paddingVertical: spacing.sm },
});
