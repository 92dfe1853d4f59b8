import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { MealSlot } from '../domain/types';
import type { BackupRoutes } from './groups/backupGroup';
import type { FoodRoutes } from './groups/foodGroup';
import type { JournalRoutes } from './groups/journalGroup';
import type { RecipeRoutes } from './groups/recipeGroup';
import type { SettingsRoutes } from './groups/settingsGroup';
import type { WeightRoutes } from './groups/weightGroup';

export type TabName = 'Journal' | 'Foods' | 'Statistics' | 'Weight' | 'Settings';
export type TabRoutes = Record<TabName, undefined>;

/** Where a food goes once it has been found, scanned or created. */
export type FoodDestination = { kind: 'meal'; slot: MealSlot } | { kind: 'recipe' };

type ShellRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PlusMenu: { slot: MealSlot };
  Dialog: { requestId: string };
};

export type AppRoutes = ShellRoutes &
  JournalRoutes &
  FoodRoutes &
  RecipeRoutes &
  WeightRoutes &
  SettingsRoutes &
  BackupRoutes;

export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation();
}
