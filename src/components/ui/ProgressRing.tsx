import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg, type CircleProps } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { useAppTheme } from '../../context/AppThemeContext';
import { useReducedMotion } from '../../context/ReducedMotionContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

interface ProgressRingProps extends PropsWithChildren {
  diameter: number;
  strokeWidth: number;
  /** The filled part; values above 1 fill the ring. Null draws a dashed outline. */
  fraction: number | null;
  color?: ColorName;
}

interface ArcProps extends CircleProps {
  r: number;
  fraction: number;
}

function Arc({ fraction, ...circleProps }: ArcProps): ReactNode {
  const animatedFraction = useAnimatedNumber(fraction, 'javascript');
  const [currentFraction, setCurrentFraction] = useState(0);
  useEffect(() => {
    const listenerId = animatedFraction.addListener(({ value }) => setCurrentFraction(value));
    return () => animatedFraction.removeListener(listenerId);
  }, [animatedFraction]);

  const circumference = 2 * Math.PI * circleProps.r;
  const length = circumference * (useReducedMotion() ? fraction : currentFraction);
  return (
    <Circle {...circleProps} strokeLinecap="round" strokeDasharray={[length, circumference]} />
  );
}

export function ProgressRing(props: ProgressRingProps): ReactNode {
  const { diameter, strokeWidth, fraction, color = 'text', children } = props;
  const { colors } = useAppTheme();
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg width={diameter} height={diameter}>
          {fraction === null ? (
            <Circle {...circle} stroke={colors.decoration} strokeWidth={1.5} strokeDasharray={3} />
          ) : (
            <Circle {...circle} stroke={colors.border} />
          )}
          {fraction !== null && fraction > 0 && (
            <Arc {...circle} stroke={colors[color]} fraction={Math.min(fraction, 1)} />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock; the arc starts at twelve.
  drawing: { transform: [{ rotate: '-90deg' }] },
});
