import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tint = 'green', size = 38, isRound = false }) {
  const backgroundColor = useTheme().colors.tints[tint].background;
  const borderRadius = isRound ? size / 2 : size * 0.3;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
