import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/layout';

/** Zero while the keyboard is closed. */
function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
  useEffect(() => {
    // Android emits only the "did" events. iOS needs them for a mount during the animation.
    const subscriptions = (['Will', 'Did'] as const).flatMap((phase) => [
      Keyboard.addListener(`keyboard${phase}Show`, (event) => {
        if (phase === 'Will') Keyboard.scheduleLayoutAnimation(event);
        setHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0)),
    ]);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/**
 * Returns the height that the keyboard or the home bar covers. The window is edge-to-edge on
 * both platforms, so neither resizes it for the keyboard.
 */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // Android reports the keyboard's height without the navigation bar; iOS includes the home bar.
  return Platform.OS === 'android' ? keyboardHeight + bottom : Math.max(keyboardHeight, bottom);
}

/** Returns the distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the bottom padding that lets a tab's content scroll clear of the tab bar. */
export function useTabBarClearance(): number {
  const tabBarTop = useTabBarOffset() + TAB_BAR_HEIGHT;
  return Math.max(tabBarTop, useBottomInset()) + SPACING.xl;
}
