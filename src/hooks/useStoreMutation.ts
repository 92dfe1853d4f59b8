import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from '../context/StoreContext';
import type { TableName } from '../database/tables';
import type { Store } from '../services/Store';
import { useToast } from './useToast';

type WriteResult<Value> = { isSuccess: true; value: Value } | { isSuccess: false; error: unknown };

/** Never rejects. It resolves after the affected queries hold the new data. */
export type StoreMutation<Input, Value = void> = (input: Input) => Promise<WriteResult<Value>>;

interface StoreMutationOptions {
  /** The tables that the write can change. */
  tables: readonly TableName[];
  /** Selects errors that the caller presents itself. All others show an error toast. */
  isHandledError?(error: unknown): boolean;
}

async function refreshQueries(client: QueryClient, tables: readonly TableName[]): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.tables.some((table) => tables.includes(table)) ?? false;
  // Unused results are dropped, so a form that opens later cannot start from outdated values.
  client.removeQueries({ predicate, type: 'inactive' });
  // A first read that began before the write would otherwise be kept.
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}

export function useStoreMutation<Input, Value>(
  writeData: (store: Store, input: Input) => Promise<Value>,
  { tables, isHandledError }: StoreMutationOptions,
): StoreMutation<Input, Value> {
  const store = useStore();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { showErrorToast } = useToast();

  return async (input) => {
    try {
      const value = await writeData(store, input);
      await refreshQueries(queryClient, tables);
      return { isSuccess: true, value };
    } catch (error) {
      if (!isHandledError?.(error)) showErrorToast(t('common.writeFailed'));
      return { isSuccess: false, error };
    }
  };
}
