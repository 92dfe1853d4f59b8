import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';

/** Unlike a `Sheet` it is not modal: the camera, the torch and the close button stay usable. */
export function ScannerPanel({ children }: PropsWithChildren): ReactNode {
  const { colors } = useAppTheme();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
});
