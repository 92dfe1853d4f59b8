import { notificationAsync, selectionAsync } from 'expo-haptics';
import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test('selection plays the selection haptic', () => {
  playHaptic('selection');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'warning'])('%s plays the notification of that type', (kind) => {
  playHaptic(kind);
  expect(notificationAsync).toHaveBeenCalledWith(kind);
});
