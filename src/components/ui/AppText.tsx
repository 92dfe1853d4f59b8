import type { ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../constants/typography';
import { useAppTheme } from '../../context/AppThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits the same width, for numbers in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  const { weight: variantWeight, maxScale, ...metrics } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];
  // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
  const needsNaturalLineHeight =
    Platform.OS === 'android' &&
    PixelRatio.getFontScale() > (textProps.maxFontSizeMultiplier ?? maxScale);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        { ...metrics, fontFamily, color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        needsNaturalLineHeight && styles.naturalLineHeight,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  naturalLineHeight: { lineHeight: undefined, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
