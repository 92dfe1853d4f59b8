import { randomUUID } from 'expo-crypto';
import type { AppServices } from './AppServices';
import { deviceCamera } from './camera';
import { deviceFiles } from './files';
import { createDeviceFoodLookup } from './foodLookup';
import { playHaptic } from './haptics';
import { NativeDateWheel } from './NativeDateWheel';
import { setNativeTheme } from './nativeTheme';
import { openSqliteConnection } from './sqliteConnection';

const DATABASE_NAME = 'tarebook.db';

export function createDeviceServices(): AppServices {
  return {
    openConnection: () => openSqliteConnection(DATABASE_NAME),
    clock: { getNow: () => new Date() },
    generateId: randomUUID,
    files: deviceFiles,
    foodLookup: createDeviceFoodLookup(),
    camera: deviceCamera,
    playHaptic,
    setNativeTheme,
    DateWheel: NativeDateWheel,
  };
}
