import { fireEvent, screen } from '@testing-library/react-native';
import { waitUntilIdle } from './app';

/** Performs a screen reader's action on the element with `label`. */
export async function performAccessibilityAction(label: string | RegExp, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}
