import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Backdrop } from '../../components/ui/Backdrop';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { Touchable } from '../../components/ui/Touchable';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../../constants/layout';
import { FIXED_TEXT_MAX_SCALE } from '../../constants/typography';
import { useAppTheme } from '../../context/AppThemeContext';
import { useOverlayState } from '../../context/OverlayContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTabBarOffset } from '../../hooks/useBottomInset';
import type { AppScreenProps } from '../../navigation/routes';

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

function ActionTile({ label, icon, onPress }: ActionTileProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <IconTile icon={icon} size="large" />
      <AppText maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE} weight="semibold" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function PlusMenuScreen({ navigation, route }: AppScreenProps<'PlusMenu'>): ReactNode {
  const { slot } = route.params;
  const { t } = useTranslation();
  const { colorScheme } = useAppTheme();
  const { blurTargetRef } = useOverlayState();
  const entrance = useAnimatedNumber(1, 'native');
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [40, 0] });
  const paddingBottom = useTabBarOffset();

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={t('common.plusMenu.open')}
      onAccessibilityEscape={navigation.goBack}
      style={[styles.container, { paddingBottom }]}
    >
      <BlurView
        blurTarget={blurTargetRef}
        blurMethod="dimezisBlurViewSdk31Plus"
        tint={colorScheme}
        intensity={40}
        style={StyleSheet.absoluteFill}
      />
      <Backdrop onPress={navigation.goBack} />
      <Animated.View style={[styles.grid, { transform: [{ translateY }] }]}>
        <ActionTile
          label={t('common.plusMenu.search')}
          icon="search-outline"
          onPress={() => navigation.replace('AddEntry', { slot })}
        />
        <ActionTile
          label={t('common.plusMenu.scan')}
          icon="barcode-outline"
          onPress={() => navigation.replace('Scanner', { destination: { kind: 'meal', slot } })}
        />
        <ActionTile
          label={t('common.plusMenu.quickEntry')}
          icon="flash-outline"
          onPress={() => navigation.replace('AddEntry', { slot, initialTab: 'quick' })}
        />
        <ActionTile
          label={t('common.plusMenu.weight')}
          icon="scale-outline"
          onPress={() => navigation.replace('WeightEdit', { date: slot.date })}
        />
      </Animated.View>
      <IconButton
        icon="close"
        label={t('common.close')}
        variant="primary"
        diameter={TAB_BAR_HEIGHT}
        onPress={navigation.goBack}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', gap: SPACING.lg, paddingHorizontal: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingHorizontal: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.largeCard,
  },
  closeButton: { alignSelf: 'flex-end' },
});
