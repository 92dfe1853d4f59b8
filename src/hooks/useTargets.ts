import { listTargetSets } from '../database/targetSetRepository';
import type { Targets, TargetSet } from '../domain/types';
import { saveTargets } from '../services/journal/targetWrites';
import { useStoreMutation, type StoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useTargetSets(): TargetSet[] | undefined {
  return useStoreQuery({
    queryKey: ['targetSets'],
    tables: ['targetSets'],
    readData: listTargetSets,
  });
}

export function useSaveTargets(): StoreMutation<Targets> {
  return useStoreMutation(saveTargets, { tables: ['targetSets'] });
}
