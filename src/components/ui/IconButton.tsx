import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { useButtonColors, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
  /** Of the visible circle. The touch target is never smaller than `MIN_TOUCH_SIZE`. */
  diameter?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color,
  diameter = 36,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { backgroundColor, contentColor } = useButtonColors(variant);
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon name={icon} size={Math.max(20, diameter / 2)} color={color ?? contentColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
