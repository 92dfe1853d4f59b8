import { readSettings, updateSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/types';
import { useStoreMutation, type StoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useStoredSettings(): Settings | undefined {
  return useStoreQuery({ queryKey: ['settings'], tables: ['settings'], readData: readSettings });
}

export function useUpdateSettings(): StoreMutation<Partial<Settings>> {
  return useStoreMutation(({ database }, changes) => updateSettings(database, changes), {
    tables: ['settings'],
  });
}
