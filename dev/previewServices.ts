import type { AppServices } from '../src/services/device/AppServices';
import { browserFiles } from './browserFiles';
import { openPreviewConnection } from './previewDatabase';
import { PreviewDateWheel } from './PreviewDateWheel';

export function createPreviewServices(parameters: URLSearchParams): AppServices {
  const sources = { clock: { getNow: () => new Date() }, generateId: () => crypto.randomUUID() };
  return {
    ...sources,
    openConnection: () => openPreviewConnection(parameters.get('data') ?? 'demo', sources),
    files: browserFiles,
    playHaptic: () => undefined,
    DateWheel: PreviewDateWheel,
  };
}
