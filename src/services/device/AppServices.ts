import type { ComponentType } from 'react';
import type { ColorScheme } from '../../constants/colors';
import type { SqlConnection } from '../../database/SqlConnection';
import type { DateRange, LocalDate, ThemeSetting } from '../../domain/types';
import type { FileService } from '../FileService';
import type { FoodLookup } from '../openFoodFacts/FoodLookup';
import type { Clock } from '../Store';
import type { CameraService } from './CameraService';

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
  camera: CameraService;
  playHaptic(kind: HapticKind): void;
  /** Makes native views, such as the share sheet, follow the app's theme. */
  setNativeTheme(theme: ThemeSetting): void;
  DateWheel: ComponentType<DateWheelProps>;
}
