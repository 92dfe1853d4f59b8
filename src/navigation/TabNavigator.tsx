import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurTargetView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOverlayState } from '../context/OverlayContext';
import { FoodsScreen } from '../screens/foods/FoodsScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { WeightScreen } from '../screens/weight/WeightScreen';
import type { TabRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { blurTargetRef } = useOverlayState();
  return (
    <BlurTargetView ref={blurTargetRef} style={styles.container}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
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
