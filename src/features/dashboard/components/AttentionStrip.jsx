import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useCurrentProperty } from '../../../session/currentProperty';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/numberFormats';
import { describeTimeLeft } from '../../registration/deadlines';
import { ATTENTION_KINDS } from '../attentionKinds';

export function AttentionStrip({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const { colors } = useTheme();
  // A newer server can send kinds that this version of the app does not have.
  const items = dashboard.attentionItems.filter((item) => item.kind in ATTENTION_KINDS);
  if (items.length === 0) return null;

  return (
    <Column role="group" aria-label={t('dashboard.needsAttention')} style={styles.strip}>
      {items.map((item) => {
        const { icon, tint = 'amber', openItem } = ATTENTION_KINDS[item.kind];
        const label = t(`dashboard.attention.${item.kind}`, { count: item.count });
        return (
          <Touchable
            key={item.kind}
            onPress={() => openItem(navigation, item, dashboard.date)}
            style={[styles.item, { backgroundColor: colors.tints[tint].background }]}
          >
            <Icon name={icon} size={18} color={tint} />
            <Text variant="label" color={tint} style={styles.label}>
              {label}
            </Text>
            {item.balanceTotal && (
              <Text variant="secondary" color={tint} isTabular>
                {formatMoney(Math.abs(item.balanceTotal), currency)}
              </Text>
            )}
            {item.dueAt && <TimeLeft dueAt={item.dueAt} color={tint} />}
            <Icon name="chevron-right" size={18} color={tint} />
          </Touchable>
        );
      })}
    </Column>
  );
}

function TimeLeft({ dueAt, color }) {
  const now = useCurrentTime();
  return (
    <Text variant="secondary" color={color} isTabular>
      {describeTimeLeft(dueAt, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2, borderRadius: radii.control, overflow: 'hidden' },
  item: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
