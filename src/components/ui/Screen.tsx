import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { FIXED_TEXT_MAX_SCALE } from '../../constants/typography';
import { useAppTheme } from '../../context/AppThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useToastDismissalOnMount } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

interface ScreenProps extends PropsWithChildren {
  /** Text, or a control that takes the title's position. */
  title: ReactNode;
  /** A control at the end of the header. */
  action?: ReactNode;
  isBackDisabled?: boolean;
}

/** A pushed screen: a header with a back button, above content that avoids the keyboard. */
export function Screen({ title, action, isBackDisabled, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { goBack } = useAppNavigation();
  const insetStyle = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  useToastDismissalOnMount();

  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: colors.background }]}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <HeaderButton
            icon="chevron-back"
            label={t('common.back')}
            disabled={isBackDisabled}
            onPress={goBack}
          />
        </View>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              variant="heading"
              role="heading"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        <View style={[styles.headerSide, styles.headerEnd]}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN - 2,
    paddingVertical: SPACING.sm,
  },
  headerSide: { minWidth: 56, flexDirection: 'row' },
  headerEnd: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
