import type { PressableProps } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useDialogs, type MenuAction } from './useDialogs';

type LongPressMenuProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns props that offer `actions` on a long press, and directly to screen readers. */
export function useLongPressMenu(
  title: string,
  actions: readonly MenuAction[],
): LongPressMenuProps {
  const { openMenu } = useDialogs();
  const { playHaptic } = useServices();
  return {
    onLongPress() {
      playHaptic('selection');
      void openMenu(title, actions);
    },
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect(),
  };
}
