import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { ANIMATION_DURATION_MS } from '../constants/layout';
import { useReducedMotion } from '../context/ReducedMotionContext';

const HAS_NATIVE_DRIVER = Platform.select({ native: true, default: false });

/**
 * Returns a value that starts at 0 and moves to `targetValue`. The native `driver` runs off the
 * JavaScript thread, but it can animate only opacity and transforms.
 */
export function useAnimatedNumber(
  targetValue: number,
  driver: 'native' | 'javascript',
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : 0));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: driver === 'native' && HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, isMotionReduced, driver]);

  return value;
}
