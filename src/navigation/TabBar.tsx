import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { IconButton } from '../components/ui/IconButton';
import { Touchable } from '../components/ui/Touchable';
import { SHADOWS } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING, TAB_BAR_HEIGHT } from '../constants/layout';
import { useAppTheme } from '../context/AppThemeContext';
import { useJournalDate } from '../context/JournalDateContext';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { useCurrentMealSlot } from '../hooks/useCurrentMealSlot';
import { useAppNavigation, type TabName } from './routes';

const TAB_ICONS = {
  Journal: 'book',
  Foods: 'nutrition',
  Statistics: 'stats-chart',
  Weight: 'scale',
  Settings: 'settings',
} as const;

// Below this window width, five tabs and a full-size plus button do not fit side by side.
const NARROW_WINDOW_WIDTH = 360;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = isSelected ? 'text' : 'secondaryText';
  return (
    <Touchable
      // VoiceOver has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={t(`common.tabs.${name}`)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colors.fill }]}
    >
      <Icon name={`${TAB_ICONS[name]}${isSelected ? '' : '-outline'}`} size={22} color={color} />
      <AppText variant="tab" color={color} weight={isSelected ? 'semibold' : 'medium'}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const appNavigation = useAppNavigation();
  const journalDate = useJournalDate().date;
  const getCurrentSlot = useCurrentMealSlot();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const gap = isNarrow ? SPACING.xs : 10;
  const paddingBottom = useTabBarOffset();

  function openPlusMenu(): void {
    const date = state.routes[state.index]?.name === 'Journal' ? journalDate : undefined;
    appNavigation.navigate('PlusMenu', { slot: getCurrentSlot(date) });
  }

  return (
    <View style={[styles.bar, { gap, paddingHorizontal: gap, paddingBottom }]}>
      <LinearGradient
        colors={[colors.transparentBackground, colors.background]}
        locations={[0, 0.7]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View
        role="tablist"
        style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
      <IconButton
        icon="add"
        label={t('common.plusMenu.open')}
        variant="primary"
        diameter={isNarrow ? 50 : TAB_BAR_HEIGHT}
        hasSelectionHaptic
        onPress={openPlusMenu}
        style={styles.plusButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xl,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  pill: {
    flex: 1,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 3,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.pill,
  },
  plusButton: { borderRadius: RADII.pill, boxShadow: SHADOWS.floating },
});
