import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoveryBoundary } from './components/ui/RecoveryBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { JournalDateProvider } from './context/JournalDateContext';
import { StoredPreferencesProvider } from './context/PreferencesContext';
import { createQueryClient } from './context/queryClient';
import { ReducedMotionProvider } from './context/ReducedMotionContext';
import { ServicesContext } from './context/ServicesContext';
import { StoreProvider } from './context/StoreContext';
import { TodayProvider } from './context/TodayContext';
import { useAppFonts } from './hooks/useAppFonts';
import { AppNavigator } from './navigation/AppNavigator';
import { StartupRecoveryScreen } from './screens/common/RecoveryScreen';
import type { AppServices } from './services/device/AppServices';

interface AppProps {
  services: AppServices;
}

/** Everything that depends on the database. */
function JournalApp(): ReactNode {
  return (
    <StoreProvider>
      <StoredPreferencesProvider>
        <TodayProvider>
          <JournalDateProvider>
            <AppNavigator />
            <ToastHost />
          </JournalDateProvider>
        </TodayProvider>
      </StoredPreferencesProvider>
    </StoreProvider>
  );
}

export function App({ services }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ReducedMotionProvider>
              <RecoveryBoundary FallbackComponent={StartupRecoveryScreen}>
                <JournalApp />
              </RecoveryBoundary>
            </ReducedMotionProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
