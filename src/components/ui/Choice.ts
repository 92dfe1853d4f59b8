import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

/** The props of every control that selects one of several values. */
export interface ChoiceControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): unknown;
}
