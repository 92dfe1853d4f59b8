import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { BlurTargetView } from 'expo-blur';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOverlayState } from '../context/OverlayContext';
import { TabVisibilityContext } from '../context/TabVisibilityContext';
import { FoodsScreen } from '../screens/foods/FoodsScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { WeightScreen } from '../screens/weight/WeightScreen';
import type { TabRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

interface TabLayoutProps extends PropsWithChildren {
  routeKey: string;
}

function TabLayout({ routeKey, children }: TabLayoutProps): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return (
    <TabVisibilityContext value={isSelected}>
      {renderScreenLayout({ children })}
    </TabVisibilityContext>
  );
}

export function TabNavigator(): ReactNode {
  const { blurTargetRef } = useOverlayState();
  return (
    <BlurTargetView ref={blurTargetRef} style={styles.container}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <TabLayout routeKey={route.key}>{children}</TabLayout>
        )}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Journal" component={JournalScreen} />
        <Tab.Screen name="Foods" component={FoodsScreen} />
        <Tab.Screen name="Statistics" component={StatisticsScreen} />
        <Tab.Screen name="Weight" component={WeightScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </BlurTargetView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
