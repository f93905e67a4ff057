import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a button role and pressed feedback. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
