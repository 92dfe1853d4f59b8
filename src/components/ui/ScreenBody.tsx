import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { FieldScrollView } from './FieldScrollView';

interface ScreenBodyProps extends PropsWithChildren {
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** In a tab, pass `useTabBarClearance()`. */
  paddingBottom?: number;
}

/** The scrolling column of cards inside a `Screen` or a `TabScreen`. */
export function ScreenBody(props: ScreenBodyProps): ReactNode {
  const { footer, paddingBottom = SPACING.lg, children } = props;
  return (
    <>
      <FieldScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </FieldScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
