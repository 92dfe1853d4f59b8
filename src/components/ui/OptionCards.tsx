import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import type { ChoiceControlProps } from './Choice';
import { ListRow } from './ListRow';

/** One large card per choice, for decisions that need a description. */
export function OptionCards<Value>(props: ChoiceControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.choices.map(({ value, label, description, icon }) => {
        const isSelected = value === props.selectedValue;
        const borderColor = isSelected ? colors.text : colors.border;
        return (
          <View key={label} style={[styles.card, { backgroundColor: colors.surface, borderColor }]}>
            <ListRow
              role="radio"
              aria-checked={isSelected}
              title={label}
              subtitle={description}
              icon={icon}
              trailingIcon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              hasSelectionHaptic
              onPress={() => props.onSelect(value)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: {
    borderWidth: 1.5,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
