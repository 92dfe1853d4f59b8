import { readBackupStatus, type BackupStatus } from '../database/backupStatusRepository';
import { useStoreQuery } from './useStoreQuery';

export function useBackupStatus(): BackupStatus | undefined {
  return useStoreQuery({
    queryKey: ['backupStatus'],
    tables: ['backupStatus'],
    readData: readBackupStatus,
  });
}
