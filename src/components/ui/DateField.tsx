import type { ReactNode } from 'react';
import type { DateRange, LocalDate } from '../../domain/types';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  date: LocalDate;
  range?: DateRange;
  onChange(date: LocalDate): void;
}

export function DateField({ label, date, range, onChange }: DateFieldProps): ReactNode {
  const { getDateLabel } = useDateLabels();
  const { pickDate } = useDialogs();

  async function changeDate(): Promise<void> {
    const pickedDate = await pickDate({ title: label, initialDate: date, range });
    if (pickedDate) onChange(pickedDate);
  }

  return (
    <SelectField
      label={label}
      valueText={getDateLabel(date)}
      icon="calendar-outline"
      onPress={changeDate}
    />
  );
}
