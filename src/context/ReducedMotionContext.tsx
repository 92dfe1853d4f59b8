import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** Renders `children` once the setting is known, so no animation starts against it. */
export function ReducedMotionProvider({ children }: PropsWithChildren): ReactNode {
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled, () => setIsEnabled(false));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  if (isEnabled === null) return null;
  return <ReducedMotionContext value={isEnabled}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
