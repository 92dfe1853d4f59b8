import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Button } from './Button';
import type { ChoiceControlProps } from './Choice';

export function ChipGroup<Value>(props: ChoiceControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.choices.map(({ value, label, icon }, index) => (
        <Button
          key={index}
          role="radio"
          aria-checked={value === props.selectedValue}
          label={label}
          icon={icon}
          size="compact"
          variant={value === props.selectedValue ? 'primary' : 'secondary'}
          hasSelectionHaptic
          onPress={() => props.onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
