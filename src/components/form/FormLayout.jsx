import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { BottomBar } from '../BottomBar';
import { ScrollToFieldContext } from './ScrollToFieldContext';
import { useScrollToField } from './useScrollToField';

/**
 * Scrolling fields above a `footer`. The footer and the focused field stay above the keyboard, with
 * `focusClearance` points visible between them.
 */
export function FormLayout({ footer, focusClearance = spacing.xxl, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, scrollToField } = useScrollToField(spacing.xxl);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + focusClearance}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.md } });
