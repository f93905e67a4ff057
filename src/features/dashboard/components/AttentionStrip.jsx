import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Text, Touchable } from '../../../components';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { ATTENTION_KINDS } from '../attentionKinds';

export function AttentionStrip({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  // A newer server can send kinds that this version of the app does not have.
  const items = dashboard.attentionItems.filter((item) => item.kind in ATTENTION_KINDS);
  if (items.length === 0) return null;

  return (
    <Column role="group" aria-label={t('dashboard.needsAttention')} style={styles.strip}>
      {items.map((item) => {
        const { icon, openItem } = ATTENTION_KINDS[item.kind];
        const label = t(`dashboard.attention.${item.kind}`, { count: item.count });
        return (
          <Touchable
            key={item.kind}
            aria-label={label}
            onPress={() => openItem(navigation, item, dashboard.date)}
            style={styles.item}
          >
            <Icon name={icon} size={18} color="amber" />
            <Text variant="label" color="amber" style={styles.label}>
              {label}
            </Text>
            <Icon name="chevron-right" size={18} color="amber" />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { gap: 2, borderRadius: radii.control, overflow: 'hidden' },
  item: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.tints.amber.background,
  },
  label: { flex: 1 },
}));
