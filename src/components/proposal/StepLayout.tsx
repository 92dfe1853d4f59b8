import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { AppText } from '../ui/AppText';
import { ScreenBody } from '../ui/ScreenBody';

export interface StepTexts {
  title: string;
  hint?: string;
}

interface StepLayoutProps extends StepTexts, PropsWithChildren {
  footer?: ReactNode;
}

/** One step of "Help me choose". The steps share a screen, so each announces its own title. */
export function StepLayout({ title, hint, footer, children }: StepLayoutProps): ReactNode {
  const translateY = useAnimatedNumber(1, 'native').interpolate({
    inputRange: [0, 1],
    outputRange: [SPACING.lg, 0],
  });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <ScreenBody footer={footer}>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {hint !== undefined && <AppText color="secondaryText">{hint}</AppText>}
      </View>
      <Animated.View style={[styles.content, { transform: [{ translateY }] }]}>
        {children}
      </Animated.View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: CARD_GAP },
});
