import type { ReactNode } from 'react';
import NativePicker from 'react-native-date-picker';
import { toLocalDate, toLocalNoon } from '../../domain/dates';
import type { DateWheelProps } from './AppServices';

/** The inline picker. The library's modal variant crashes on Android. */
export function NativeDateWheel(props: DateWheelProps): ReactNode {
  return (
    <NativePicker
      mode="date"
      date={toLocalNoon(props.date)}
      minimumDate={toLocalNoon(props.range.startDate)}
      maximumDate={toLocalNoon(props.range.endDate)}
      locale={props.localeTag}
      theme={props.colorScheme}
      accessibilityLabel={props.label}
      onDateChange={(instant) => props.onChange(toLocalDate(instant))}
    />
  );
}
