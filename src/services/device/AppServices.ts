import type { ComponentType } from 'react';
import type { ColorScheme } from '../../constants/colors';
import type { SqlConnection } from '../../database/SqlConnection';
import type { DateRange, LocalDate } from '../../domain/types';
import type { FileService } from '../FileService';
import type { FoodLookup } from '../openFoodFacts/FoodLookup';
import type { Clock } from '../Store';

export type HapticKind = 'selection' | 'success' | 'warning';

export interface DateWheelProps {
  date: LocalDate;
  range: DateRange;
  label: string;
  localeTag: string;
  colorScheme: ColorScheme;
  onChange(date: LocalDate): void;
}

/** Everything that differs between the phone, the preview and tests. Each entry point builds one. */
export interface AppServices {
  openConnection(): Promise<SqlConnection>;
  clock: Clock;
  generateId(): string;
  files: FileService;
  foodLookup: FoodLookup;
  playHaptic(kind: HapticKind): void;
  DateWheel: ComponentType<DateWheelProps>;
}
