import type { AppServices } from '../src/services/device/AppServices';
import { browserFiles } from './browserFiles';
import { injectDatabaseFault } from './databaseFaults';
import { createPreviewCamera } from './previewCamera';
import { openPreviewConnection } from './previewDatabase';
import { PreviewDateWheel } from './PreviewDateWheel';
import { createPreviewFoodLookup } from './previewFoodLookup';

export function createPreviewServices(parameters: URLSearchParams): AppServices {
  const sources = { clock: { getNow: () => new Date() }, generateId: () => crypto.randomUUID() };
  return {
    ...sources,
    openConnection: async () =>
      injectDatabaseFault(
        await openPreviewConnection(parameters.get('data') ?? 'demo', sources),
        parameters.get('database'),
      ),
    files: browserFiles,
    foodLookup: createPreviewFoodLookup(parameters.get('lookup')),
    camera: createPreviewCamera(parameters.get('camera')),
    playHaptic: () => undefined,
    setNativeTheme: () => undefined,
    DateWheel: PreviewDateWheel,
  };
}
