import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useBottomInset } from './useBottomInset';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

// Both describe a keyboard whose top edge is 334 points above the bottom of the window.
const KEYBOARD = Platform.select({
  ios: { showEvent: 'keyboardWillShow', hideEvent: 'keyboardWillHide', height: 334 },
  android: { showEvent: 'keyboardDidShow', hideEvent: 'keyboardDidHide', height: 300 },
});

function renderInset() {
  return renderHook(useBottomInset, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  }).result;
}

function emitKeyboardEvent(name: string) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD.height } }));
}

test('reaches the top edge of the open keyboard', () => {
  const inset = renderInset();
  emitKeyboardEvent(KEYBOARD.showEvent);

  expect(inset.current).toBe(334);
});

test('returns to the home bar when the keyboard closes', () => {
  const inset = renderInset();
  emitKeyboardEvent(KEYBOARD.showEvent);
  emitKeyboardEvent(KEYBOARD.hideEvent);

  expect(inset.current).toBe(34);
});

test('returns to the home bar after a mount while the keyboard is closing', () => {
  emitKeyboardEvent('keyboardDidShow');
  const inset = renderInset();
  expect(inset.current).toBe(334);

  emitKeyboardEvent('keyboardDidHide');
  expect(inset.current).toBe(34);
});
