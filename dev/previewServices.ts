import type { AppServices } from '../src/services/device/AppServices';
import { browserFiles } from './browserFiles';
import { openPreviewConnection } from './previewDatabase';
import { PreviewDateWheel } from './PreviewDateWheel';
import { createPreviewFoodLookup } from './previewFoodLookup';

export function createPreviewServices(parameters: URLSearchParams): AppServices {
  const sources = { clock: { getNow: () => new Date() }, generateId: () => crypto.randomUUID() };
  return {
    ...sources,
    openConnection: () => openPreviewConnection(parameters.get('data') ?? 'demo', sources),
    files: browserFiles,
    foodLookup: createPreviewFoodLookup(parameters.get('lookup')),
    playHaptic: () => undefined,
    DateWheel: PreviewDateWheel,
  };
}
