import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TrendPill } from './TrendPill';
import { CheckRow, Column, ListCard, Notice, Text } from '../../../../components';
import { formatDateRange } from '../../../../utils/dateFormats';
import { formatShare } from '../../paceTexts';

/** `items` is null if last year does not tell what is usual. */
export function NotableDates({ items, selectedItems, onToggle }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textSecondary">
        {t('statistics.pace.notableTitle')}
      </Text>
      {items === null && <Notice tint="grey" message={t('statistics.pace.notableUnknown')} />}
      {items?.length === 0 && <Notice tint="green" message={t('statistics.pace.noneNotable')} />}
      {items?.length > 0 && (
        <ListCard>
          {items.map((item) => (
            <CheckRow
              key={item.from}
              isChecked={selectedItems.includes(item)}
              title={formatDateRange(item.from, item.to, 'weekdayDayMonth')}
              subtitle={t('statistics.pace.usually', {
                booked: formatShare(item.bookedPct),
                usual: formatShare(item.usualPct),
              })}
              minTextWidth={140}
              accessory={
                <Column gap="xs" style={styles.accessory}>
                  <TrendPill item={item} />
                  <Text variant="caption" color="textMuted">
                    {t('statistics.pace.freeNights', { count: item.freeNights })}
                  </Text>
                </Column>
              }
              onPress={() => onToggle(item)}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ accessory: { alignItems: 'flex-end' } });
