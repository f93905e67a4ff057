import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CleanedRow, IdleRow, TaskRow } from './UnitRows';
import { Column, EmptyState, Row, Text, TextButton, useCardRowStyle } from '../../../components';
import { spacing } from '../../../theme';
import { groupTasks } from '../cleaningList';
import { useCleaningActions } from '../hooks/useCleaningActions';

/** Returns a section's heading and rows as entries of one virtualized list. */
function buildEntries(type, title, units) {
  if (units.length === 0) return [];
  const rows = units.map((unit, index) => ({
    type,
    key: `${type} ${unit.unitId}`,
    unit,
    isFirst: index === 0,
    isLast: index === units.length - 1,
  }));
  return [{ type: 'heading', key: title, title, count: units.length }, ...rows];
}

/** The units of `day`, an item of `listDays`, below `header`. */
export function CleaningList({ day, header, refreshControl }) {
  const { t } = useTranslation();
  const actions = useCleaningActions();
  const [showsIdleUnits, setShowsIdleUnits] = useState(false);
  const entries = [
    ...groupTasks(day.tasks).flatMap(({ title, tasks }) => buildEntries('task', title, tasks)),
    ...buildEntries('cleaned', t('cleaning.sections.done'), day.cleanedItems),
    ...buildEntries('idle', t('cleaning.sections.idle'), showsIdleUnits ? day.idleItems : []),
  ];

  function renderEntry({ item: { type, title, count, unit, isFirst, isLast } }) {
    if (type === 'heading') {
      return (
        <Row isSpread style={styles.heading}>
          <Text role="heading" variant="label" color="textSecondary">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" style={styles.count}>
            {t('cleaning.roomCount', { count })}
          </Text>
        </Row>
      );
    }
    return (
      <CardRow isFirst={isFirst} isLast={isLast}>
        {type === 'task' && <TaskRow task={unit} day={day} actions={actions} />}
        {type === 'cleaned' && <CleanedRow item={unit} actions={actions} />}
        {type === 'idle' && <IdleRow item={unit} actions={actions} />}
      </CardRow>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          {day.tasks.length === 0 && <NoTasks day={day} />}
        </Column>
      }
      ListFooterComponent={
        day.idleItems.length > 0 && !showsIdleUnits ? (
          <TextButton
            label={t('cleaning.showIdleRooms', { count: day.idleItems.length })}
            icon="chevron-down"
            onPress={() => setShowsIdleUnits(true)}
            style={styles.footer}
          />
        ) : null
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function CardRow({ isFirst, isLast, children }) {
  return <View style={[useCardRowStyle({ isFirst, isLast }), styles.row]}>{children}</View>;
}

function NoTasks({ day }) {
  const { t } = useTranslation();
  const name = day.cleanedItems.length > 0 ? 'allDone' : 'nothingToDo';
  return (
    <EmptyState
      icon="check-all"
      title={t(`cleaning.${name}.title`)}
      message={t(`cleaning.${name}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.md, paddingBottom: 2 * spacing.xxl },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: 2 },
  count: { flexShrink: 0 },
  row: { paddingHorizontal: spacing.lg },
  footer: { marginTop: spacing.md },
});
