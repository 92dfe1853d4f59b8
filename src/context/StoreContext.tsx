import { useQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { openDatabase } from '../database/openDatabase';
import type { Store } from '../services/Store';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const StoreContext = createContext<Store | null>(null);

/** Opens the database once and renders `children` when it is ready. Throws if opening fails. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const { openConnection, clock, generateId } = useServices();
  const { data: store } = useQuery({
    queryKey: ['store'],
    queryFn: async () => ({
      database: await openDatabase(await openConnection()),
      clock,
      generateId,
    }),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
  });
  return store && <StoreContext value={store}>{children}</StoreContext>;
}

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}
