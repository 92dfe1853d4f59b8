import { randomUUID } from 'expo-crypto';
import type { AppServices } from './AppServices';
import { deviceFiles } from './files';
import { playHaptic } from './haptics';
import { NativeDateWheel } from './NativeDateWheel';
import { openSqliteConnection } from './sqliteConnection';

const DATABASE_NAME = 'tarebook.db';

export function createDeviceServices(): AppServices {
  return {
    openConnection: () => openSqliteConnection(DATABASE_NAME),
    clock: { getNow: () => new Date() },
    generateId: randomUUID,
    files: deviceFiles,
    playHaptic,
    DateWheel: NativeDateWheel,
  };
}
