import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Stays true below a system overlay on iOS, such as the Control Center. */
export function useIsAppInForeground(): boolean {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}
