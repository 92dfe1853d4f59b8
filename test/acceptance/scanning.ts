import { act } from '@testing-library/react-native';
import type { FakeCamera } from '../fakes/camera';
import { pressButton, renderApp, waitUntilIdle } from './app';

export const CREATE_FOOD = 'Create food with this barcode';

/** Starts the app and opens the scanner from the Journal header. */
export async function renderScanner(...options: Parameters<typeof renderApp>) {
  const app = await renderApp(...options);
  await pressButton('Scan barcode');
  return app;
}

/** Reports `text` from the running camera. */
export async function scanBarcode({ camera }: { camera: FakeCamera }, text: string) {
  const { session } = camera;
  if (!session) throw new Error(`Cannot scan ${text}: the camera is off`);
  act(() => session.onRead(text));
  await waitUntilIdle();
}
