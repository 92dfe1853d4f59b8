import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/layout';
import { FIXED_TEXT_MAX_SCALE } from '../../constants/typography';
import { useAppTheme } from '../../context/AppThemeContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useToastDismissalOnMount } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Caption } from './Caption';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 240;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set it if a field has `autoFocus`. Otherwise opening the sheet closes the keyboard. */
  hasAutoFocus?: boolean;
}

/** The app's one bottom sheet. It is the content of a route with `SHEET_OPTIONS`. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, actions, footer, hasAutoFocus, children } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { goBack } = useAppNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useBottomInset() + SPACING.md;
  const entrance = useAnimatedNumber(1, 'native');
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    Animated.add(
      entrance.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] }),
      dragOffset,
    ),
  );

  useToastDismissalOnMount();
  useLayoutEffect(() => {
    if (!hasAutoFocus) Keyboard.dismiss();
  }, [hasAutoFocus]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.md)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) goBack();
      dragOffset.setValue(0);
    });

  return (
    <View style={[styles.container, { paddingTop }]}>
      <Backdrop onPress={goBack} />
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={goBack}
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <View style={styles.header}>
              <AppText
                variant="value"
                role="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
              {actions}
              <IconButton icon="close" label={t('common.close')} onPress={goBack} />
            </View>
          </View>
        </GestureDetector>
        <FieldScrollView contentContainerStyle={styles.content}>
          {subtitle !== undefined && <Caption style={styles.subtitle}>{subtitle}</Caption>}
          {children}
        </FieldScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    alignItems: 'flex-start',
  },
  title: { flex: 1, alignSelf: 'center', paddingRight: SPACING.xs },
  subtitle: { marginTop: -SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
