import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { AppText } from './AppText';

interface TabScreenProps extends PropsWithChildren {
  /** Omit it if the content has a header of its own. */
  title?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
}

/** The frame of a tab. Its content pads its end by `useTabBarClearance()`. */
export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: 60,
    alignContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  title: { flexGrow: 1 },
});
