import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Text, Touchable } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useCurrentProperty } from '../../../session/currentProperty';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/numberFormats';
import { describeTimeLeft } from '../../registration/deadlines';
import { ATTENTION_KINDS } from '../attentionKinds';

/** The most urgent attention item. The others are behind "2 more". */
export function AttentionStrip({ dashboard }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  // A newer server can send kinds that this version of the app does not have.
  const [firstItem, ...otherItems] = dashboard.attentionItems.filter(
    (item) => item.kind in ATTENTION_KINDS,
  );
  if (!firstItem) return null;

  const tint = getTint(firstItem, now);
  return (
    <Column role="group" aria-label={t('dashboard.needsAttention')} style={styles.strip}>
      <AttentionRow item={firstItem} date={dashboard.date} now={now}>
        {otherItems.length > 0 && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <Text variant="label" color={tint}>
              {isExpanded
                ? t('dashboard.fewerItems')
                : t('dashboard.moreItems', { count: otherItems.length })}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={tint} />
          </Touchable>
        )}
      </AttentionRow>
      {isExpanded &&
        otherItems.map((item) => (
          <AttentionRow key={item.kind} item={item} date={dashboard.date} now={now} />
        ))}
    </Column>
  );
}

function getTint({ kind, dueAt }, now) {
  if (dueAt && Date.parse(dueAt) <= now) return 'red';
  return ATTENTION_KINDS[kind].tint ?? 'amber';
}

/** `children` replace the row's chevron. */
function AttentionRow({ item, date, now, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const tint = getTint(item, now);
  const { background, foreground } = useTheme().colors.tints[tint];
  const { icon, openItem } = ATTENTION_KINDS[item.kind];
  const title = t(`dashboard.attention.${item.kind}`, { count: item.count });
  const detail = item.balanceTotal
    ? formatMoney(Math.abs(item.balanceTotal), currency)
    : item.dueAt && describeTimeLeft(item.dueAt, now);

  return (
    <View style={[styles.row, { backgroundColor: background }]}>
      <Touchable onPress={() => openItem(navigation, item, date)} style={styles.item}>
        <Icon name={icon} size={18} color={tint} />
        <View style={styles.texts}>
          <Text variant="label" color={tint}>
            {title}
          </Text>
          {detail && (
            <Text variant="secondary" color={tint} isTabular>
              {detail}
            </Text>
          )}
        </View>
        {!children && <Icon name="chevron-right" size={18} color={tint} />}
      </Touchable>
      {children && <View style={[styles.separator, { backgroundColor: foreground }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2, borderRadius: radii.control, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  item: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  separator: { width: 1, marginVertical: 10, opacity: 0.3 },
  toggle: {
    paddingLeft: 10,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
