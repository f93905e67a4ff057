import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import { Text } from './Text';
import { getInitials } from '../utils/text';

const AVATAR_TINTS = ['blue', 'green', 'purple', 'amber'];

function getTintForName(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TINTS[checksum % AVATAR_TINTS.length];
}

export function Avatar({ name, size = 44, tint = getTintForName(name) }) {
  const backgroundColor = useTheme().colors.tints[tint].background;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="header"
        color={tint}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
