import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useAppTheme } from '../context/AppThemeContext';
import { OverlayProvider } from '../context/OverlayContext';
import { DialogScreen } from '../screens/common/DialogScreen';
import { PlusMenuScreen } from '../screens/common/PlusMenuScreen';
import { AppStack, SHEET_OPTIONS } from './AppStack';
import { backupGroup } from './groups/backupGroup';
import { foodGroup } from './groups/foodGroup';
import { journalGroup } from './groups/journalGroup';
import { recipeGroup } from './groups/recipeGroup';
import { settingsGroup } from './groups/settingsGroup';
import { weightGroup } from './groups/weightGroup';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

export function AppNavigator(): ReactNode {
  const { colorScheme, colors } = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colorScheme, colors],
  );

  return (
    <OverlayProvider>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <AppStack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
        >
          <AppStack.Screen name="Tabs" component={TabNavigator} />
          <AppStack.Screen name="PlusMenu" component={PlusMenuScreen} options={SHEET_OPTIONS} />
          <AppStack.Screen name="Dialog" component={DialogScreen} options={SHEET_OPTIONS} />
          {journalGroup}
          {foodGroup}
          {recipeGroup}
          {weightGroup}
          {settingsGroup}
          {backupGroup}
        </AppStack.Navigator>
      </NavigationContainer>
    </OverlayProvider>
  );
}
