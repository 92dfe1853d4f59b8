import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'text', content: 'inverseText' },
  secondary: { background: 'fill', content: 'text' },
  surface: { background: 'surface', content: 'text' },
  destructive: { background: 'error', content: 'inverseText' },
  plain: { background: null, content: 'text' },
} as const;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonColors {
  backgroundColor: string | undefined;
  contentColor: ColorName;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** `compact` is a pill for use inside cards and headers. */
  size?: 'regular' | 'compact';
}

export function useButtonColors(variant: ButtonVariant): ButtonColors {
  const { colors } = useAppTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return { backgroundColor: background ? colors[background] : undefined, contentColor: content };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { backgroundColor, contentColor } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText
        variant={size === 'regular' ? 'heading' : 'caption'}
        weight="semibold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 54, borderRadius: RADII.button },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
