import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Rect, Svg } from 'react-native-svg';
import { PALETTES, type ColorScheme } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { MACROS, type ThemeSetting } from '../../domain/types';

const WIDTH = 100;
const HEIGHT = 128;

interface JournalSketchProps {
  colorScheme: ColorScheme;
}

interface ThemeThumbnailProps {
  theme: ThemeSetting;
}

/** The Journal's calorie card, macro cards and tab bar in miniature. */
function JournalSketch({ colorScheme }: JournalSketchProps): ReactNode {
  const colors = PALETTES[colorScheme];
  return (
    <G fill="none">
      <Rect
        width={WIDTH}
        height={HEIGHT}
        fill={colorScheme === 'light' ? colors.fill : colors.background}
      />
      <Rect x={8} y={11} width={30} height={6} rx={3} fill={colors.text} />
      <Rect x={8} y={25} width={84} height={38} rx={8} fill={colors.surface} />
      <Rect x={16} y={36} width={26} height={8} rx={3} fill={colors.text} />
      <Rect x={16} y={48} width={18} height={4} rx={2} fill={colors.decoration} />
      <Circle cx={72} cy={44} r={11} strokeWidth={4} stroke={colors.border} />
      <Circle
        cx={72}
        cy={44}
        r={11}
        strokeWidth={4}
        stroke={colors.text}
        strokeDasharray={[30, 22]}
        strokeLinecap="round"
      />
      {MACROS.map((macro, index) => (
        <G key={macro} transform={`translate(${8 + index * 29.5} 68)`}>
          <Rect width={25} height={28} rx={6} fill={colors.surface} />
          <Circle cx={12.5} cy={14} r={6} strokeWidth={2.5} stroke={colors[macro]} />
        </G>
      ))}
      <Rect x={8} y={106} width={66} height={14} rx={7} fill={colors.surface} />
      <Circle cx={85} cy={113} r={7} fill={colors.text} />
    </G>
  );
}

/** For "system", the left half is light and the right half is dark. */
export function ThemeThumbnail({ theme }: ThemeThumbnailProps): ReactNode {
  const colorSchemes: ColorScheme[] = theme === 'system' ? ['light', 'dark'] : [theme];
  const sliceWidth = WIDTH / colorSchemes.length;
  return (
    <View aria-hidden style={styles.thumbnail}>
      {colorSchemes.map((colorScheme, index) => (
        <View key={colorScheme} style={styles.slice}>
          <Svg
            width="100%"
            height="100%"
            preserveAspectRatio="none"
            viewBox={`${index * sliceWidth} 0 ${sliceWidth} ${HEIGHT}`}
          >
            <JournalSketch colorScheme={colorScheme} />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flexDirection: 'row',
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  slice: { flex: 1 },
});
