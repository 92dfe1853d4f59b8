import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';
import { FIXED_TEXT_MAX_SCALE } from '../../constants/typography';
import { useAppTheme } from '../../context/AppThemeContext';
import { Caption } from './Caption';
import type { ChoiceControlProps } from './Choice';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> extends ChoiceControlProps<Value> {
  /** Sizes the control to its labels instead of filling the row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            hasSelectionHaptic
            onPress={() => props.onSelect(value)}
            style={[styles.target, { flexGrow: props.isCompact ? 0 : 1 }]}
          >
            {/* Android loses the radius of a flattened view that later gains a background. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
            >
              <Caption
                maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
                weight="semibold"
                color={isSelected ? 'inverseText' : 'secondaryText'}
              >
                {label}
              </Caption>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADII.field + SEGMENT_INSET,
  },
  target: { minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm - 1,
    borderRadius: RADII.field,
  },
});
