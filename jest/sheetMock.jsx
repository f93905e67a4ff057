import { Text, View } from 'react-native';

/** Replaces `components/Sheet`, whose library needs the UI thread's worklets to open. */
export function Sheet({ isOpen, title, children }) {
  if (!isOpen) return null;
  return (
    <View role="dialog" aria-label={title}>
      <Text role="heading">{title}</Text>
      {children}
    </View>
  );
}
