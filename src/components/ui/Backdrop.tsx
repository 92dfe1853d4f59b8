import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';

interface BackdropProps {
  onPress(): void;
}

/** Dims the screen behind an overlay. Screen readers use the overlay's close button instead. */
export function Backdrop({ onPress }: BackdropProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
