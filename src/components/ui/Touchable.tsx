import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../context/ServicesContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress(): unknown;
  hasSelectionHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It dims while pressed and makes a double tap harmless. */
export function Touchable({
  onPress,
  hasSelectionHaptic,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { playHaptic } = useServices();
  const isPending = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPending.current) return;
    if (hasSelectionHaptic) playHaptic('selection');
    isPending.current = true;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => void handlePress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
