import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../components';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { createStyles, fonts, radii, spacing } from '../theme';

const ICON_SIZE = 26;
const RAISED_BUTTON_SIZE = 64;

/** Besides the navigator's own screen options, it reads `icon` and `isRaised`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function openTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

function TabButton({ options, isSelected, onPress }) {
  const { title, icon, isRaised, tabBarBadge, tabBarAccessibilityLabel = title } = options;
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={tabBarAccessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isRaised ? (
        <View style={styles.raisedButton}>
          <Icon name={icon} size={28} color="onPrimary" />
        </View>
      ) : (
        <Icon name={isSelected ? icon : `${icon}-outline`} size={ICON_SIZE} color={color} />
      )}
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isNarrow ? 1 : 1.1}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {title}
      </Text>
      <CountBadge count={tabBarBadge} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { top: 3, left: '54%' },
  tab: { flex: 1, paddingTop: spacing.sm, alignItems: 'center', gap: spacing.xs },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    marginTop: ICON_SIZE - RAISED_BUTTON_SIZE + spacing.xs,
    marginBottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  // On a 320 pt screen the longest label is slightly wider than its tab.
  label: { fontFamily: fonts.semiBold, width: 84, maxWidth: 84, textAlign: 'center' },
  narrowLabel: { letterSpacing: -0.6 },
}));
