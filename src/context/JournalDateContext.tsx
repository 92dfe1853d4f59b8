import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { isDateInRange, SUPPORTED_DATE_RANGE } from '../domain/dates';
import type { LocalDate } from '../domain/types';
import { useToday } from './TodayContext';
import { useRequiredContext } from './useRequiredContext';

interface JournalDate {
  date: LocalDate;
  showDate(date: LocalDate): void;
}

const JournalDateContext = createContext<JournalDate | null>(null);

/** Holds the date that the Journal shows. While that date is today, it follows the clock. */
export function JournalDateProvider({ children }: PropsWithChildren): ReactNode {
  const today = useToday();
  const [fixedDate, setFixedDate] = useState<LocalDate | null>(null);
  if (fixedDate === today) setFixedDate(null);

  const journalDate = useMemo(
    () => ({
      date: fixedDate ?? today,
      showDate(date: LocalDate): void {
        if (isDateInRange(date, SUPPORTED_DATE_RANGE)) setFixedDate(date);
      },
    }),
    [fixedDate, today],
  );
  return <JournalDateContext value={journalDate}>{children}</JournalDateContext>;
}

export function useJournalDate(): JournalDate {
  return useRequiredContext(JournalDateContext, 'JournalDateContext');
}
