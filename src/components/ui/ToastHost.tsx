import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SHADOWS } from '../../constants/colors';
import { ANIMATION_DURATION_MS, RADII, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { useReducedMotion } from '../../context/ReducedMotionContext';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import type { ToastContent } from '../../hooks/useToast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

function ToastBanner({ kind, message, onUndo }: ToastContent): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.text }]}>
      <Icon name={kind === 'error' ? 'alert-circle' : 'checkmark-circle'} color="inverseText" />
      <AppText color="inverseText" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Button
          label={t('common.undo')}
          size="compact"
          // Otherwise the toast's swipe handler takes the touch after a movement of 2 points.
          cancelable={false}
          onPress={() => {
            Toast.hide();
            return onUndo();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, which would leave its Undo button reachable.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, props }) => isVisible && <ToastBanner {...props} />,
};

export function ToastHost(): ReactNode {
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const toast = (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useTabBarClearance() - SPACING.sm}
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration }}
    />
  );
  if (Platform.OS !== 'ios') return toast;
  // iOS presents sheets above the root view, so the toast needs a window-level container.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    marginHorizontal: SCREEN_MARGIN,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, padding: SPACING.sm },
});
