import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  /** `small` leads a row; `large` is the round illustration of an empty state. */
  size?: 'small' | 'large';
}

export function IconTile({ icon, color, size = 'small' }: IconTileProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors.fill }]}>
      <Icon name={icon} color={color} size={size === 'small' ? 18 : 28} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: 10 },
  large: { width: 60, height: 60, borderRadius: RADII.pill },
});
