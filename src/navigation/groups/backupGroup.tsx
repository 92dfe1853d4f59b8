export type BackupRoutes = {
  Import: undefined;
};

export const backupGroup = null;
