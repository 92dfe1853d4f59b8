import type { ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/typography';
import { useAppTheme } from '../../context/AppThemeContext';

// iOS ignores `selectTextOnFocus` on a tap and on `autoFocus`. Android applies it again when the
// focused input is resized, so the second typed digit would replace the first.
const SELECTS_MANUALLY = Platform.OS === 'ios' || Platform.OS === 'android';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** `title` is for a screen's one main value. */
  variant?: 'body' | 'title';
}

/** The themed, borderless input inside `TextField` and `SearchField`, which draw the focus. */
export function AppTextInput({ variant = 'body', ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useAppTheme();
  const { fontSize, maxScale } = TEXT_VARIANTS[variant];

  function handleFocus(event: FocusEvent): void {
    if (SELECTS_MANUALLY && inputProps.selectTextOnFocus) {
      (event.currentTarget as TextInput).setSelection(0, inputProps.value?.length ?? 0);
    }
    inputProps.onFocus?.(event);
  }

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.text}
      maxFontSizeMultiplier={maxScale}
      autoComplete="off"
      {...inputProps}
      selectTextOnFocus={!SELECTS_MANUALLY && inputProps.selectTextOnFocus}
      onFocus={handleFocus}
      style={[styles.input, styles[variant], { fontSize, color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  body: { fontFamily: FONT_FAMILIES.medium },
  title: { fontFamily: FONT_FAMILIES.bold, minHeight: 54, textAlign: 'center' },
});
