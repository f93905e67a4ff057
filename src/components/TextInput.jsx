import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createStyles, fonts, MAX_FONT_SCALE, spacing, useTheme } from '../theme';
import { InputFrame } from './InputFrame';
import { IsInSheetContext } from './SheetContext';

/** A framed text input. `leading` and `trailing` are shown inside the frame. */
export function TextInput({
  leading,
  trailing,
  hasError,
  hasWarning,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;

  return (
    <InputFrame isFocused={isFocused} hasError={hasError} hasWarning={hasWarning}>
      {leading}
      <Input
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
