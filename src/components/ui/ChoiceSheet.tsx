import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Choice } from './Choice';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface ChoiceOptions<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  /** Without it the choices are actions. */
  selectedValue?: Value;
}

interface ChoiceSheetProps<Value> extends ChoiceOptions<Value> {
  onResult(value: Value): void;
}

export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactNode {
  const { title, choices, selectedValue, onResult } = props;
  const isSelection = selectedValue !== undefined;
  return (
    <Sheet title={title}>
      <View>
        {choices.map(({ value, label, description, icon, isDestructive }, index) => (
          <ListRow
            key={index}
            role={isSelection ? 'radio' : 'button'}
            aria-checked={isSelection ? value === selectedValue : undefined}
            title={label}
            subtitle={description}
            icon={icon}
            color={isDestructive ? 'error' : 'text'}
            trailingIcon={value === selectedValue ? 'checkmark' : undefined}
            hasSelectionHaptic={isSelection}
            onPress={() => onResult(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
