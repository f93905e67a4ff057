import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { createStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../theme';

export function ViewTabs({ views, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectView(view) {
    playSelectionHaptic();
    onChange(view);
  }

  return (
    <View role="tablist" style={styles.bar}>
      {views.map((view) => (
        <Touchable
          key={view}
          role="tab"
          aria-selected={view === value}
          onPress={() => selectView(view)}
          style={[styles.tab, view === value && styles.selectedTab]}
        >
          <Text
            variant="title"
            color={view === value ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered
          >
            {t(`statistics.views.${view}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: 3,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.surface,
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
