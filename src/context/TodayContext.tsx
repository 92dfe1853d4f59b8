import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { getMillisecondsUntilMidnight, toLocalDate } from '../domain/dates';
import type { LocalDate } from '../domain/types';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<LocalDate | null>(null);

/** Reads the clock again at midnight and when the app returns to the foreground. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const readClock = (): void => setNow(clock.getNow());
    const timeout = setTimeout(readClock, getMillisecondsUntilMidnight(now));
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clock, now]);

  return <TodayContext value={toLocalDate(now)}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
