import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';

/** The outline of a `ListRow` whose content is still loading. */
export function SkeletonRow(): ReactNode {
  const fillStyle = { backgroundColor: useAppTheme().colors.fill };
  return (
    <View style={styles.row}>
      <View style={[styles.tile, fillStyle]} />
      <View style={styles.lines}>
        <View style={[styles.title, fillStyle]} />
        <View style={[styles.subtitle, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 57 },
  tile: { width: 34, height: 34, borderRadius: 10 },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '68%', height: 12, borderRadius: RADII.pill },
  subtitle: { width: '42%', height: 10, borderRadius: RADII.pill },
});
