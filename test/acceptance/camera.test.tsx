import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { CameraPermission } from '../../src/services/device/CameraService';
import { BARCODES } from '../fakes/products';
import { fillField, getField, pressButton, pressControl, waitUntilIdle } from './app';
import { CREATE_FOOD, renderScanner, scanBarcode } from './scanning';

async function renderWithPermission(permission: CameraPermission) {
  const { services } = await renderScanner({}, ({ camera }) => {
    camera.permission = permission;
  });
  return services.camera;
}

async function changeAppState(state: AppStateStatus) {
  const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
  act(() => subscriptions.forEach(([, listener]) => listener(state)));
  await waitUntilIdle();
}

async function submitTypedBarcode(text: string) {
  await fillField('Barcode', text);
  await pressButton('Continue');
}

describe('acceptance check 11: camera denied', () => {
  test('the explanation and the manual barcode field appear', async () => {
    await renderWithPermission('blocked');

    expect(screen.getByText(/^Tarebook needs the camera to read barcodes/)).toBeVisible();
    expect(getField('Barcode')).toBeVisible();
  });

  test('a typed barcode opens its product', async () => {
    await renderWithPermission('blocked');
    await submitTypedBarcode(BARCODES.granola);

    expect(screen.getByRole('heading', { name: 'Crunchy oat granola' })).toBeVisible();
  });

  test.each(['denied', 'blocked'] as const)('"%s" links to the system settings', async (status) => {
    const camera = await renderWithPermission(status);
    await pressButton('Open settings');

    expect(camera.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the camera starts on return if the permission was granted meanwhile', async () => {
    const camera = await renderWithPermission('blocked');

    await changeAppState('background');
    camera.permission = 'granted';
    await changeAppState('active');

    expect(camera.session).not.toBeNull();
  });
});

describe('permission not asked yet', () => {
  test('the explanation comes before the system prompt', async () => {
    const camera = await renderWithPermission('undetermined');

    expect(screen.getByText('Scan with your camera')).toBeVisible();
    expect(camera.permission).toBe('undetermined');
  });

  test('accepting the prompt starts the camera', async () => {
    const camera = await renderWithPermission('undetermined');
    await pressButton('Use camera');

    expect(camera.session).not.toBeNull();
  });

  test('refusing the prompt shows the denied state', async () => {
    const camera = await renderWithPermission('undetermined');
    camera.promptResult = 'denied';
    await pressButton('Use camera');

    expect(screen.getByText('Camera access is off')).toBeVisible();
  });
});

describe('a camera that fails to start', () => {
  async function renderFailedCamera() {
    const camera = await renderWithPermission('granted');
    act(() => camera.session!.onError());
    return camera;
  }

  test('shows a notice and the manual barcode field', async () => {
    await renderFailedCamera();

    expect(screen.getByText('Camera unavailable')).toBeVisible();
    expect(getField('Barcode')).toBeVisible();
  });

  test('can be started again', async () => {
    const camera = await renderFailedCamera();
    await pressButton('Restart camera');

    expect(camera.session).not.toBeNull();
  });
});

describe('a running camera', () => {
  test('the torch switch turns the torch on', async () => {
    const camera = await renderWithPermission('granted');
    await pressControl('switch', 'Torch');

    expect(camera.session?.isTorchOn).toBe(true);
  });

  test('stops while the app is in the background', async () => {
    const camera = await renderWithPermission('granted');
    await changeAppState('background');

    expect(camera.session).toBeNull();
  });

  test('stops while the Amount sheet covers it', async () => {
    const { services } = await renderScanner();
    await scanBarcode(services, BARCODES.granola);

    expect(services.camera.session).toBeNull();
  });

  test('also takes a typed barcode', async () => {
    await renderScanner();
    await pressButton('Type the barcode');
    await submitTypedBarcode('0 42563 00812 3');

    expect(screen.getByRole('heading', { name: 'Smooth peanut butter' })).toBeVisible();
  });

  test('typed text that is no barcode shows an error and causes no request', async () => {
    const { services } = await renderScanner();
    await pressButton('Type the barcode');
    await submitTypedBarcode('12ab');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the digits below the bars.');
    expect(services.foodLookup.requests).toEqual([]);
  });
});

describe('Food Edit’s barcode field', () => {
  async function scanIntoNewFood() {
    const { services } = await renderScanner();
    await scanBarcode(services, BARCODES.unknown);
    await pressButton(CREATE_FOOD);
    await fillField('Name', 'Rice cakes');
    await pressButton('Scan barcode');
    await scanBarcode(services, '042563008123');
    return services;
  }

  test('a scan fills the field and keeps the rest of the form', async () => {
    await scanIntoNewFood();

    expect(getField('Barcode')).toHaveDisplayValue('0042563008123');
    expect(getField('Name')).toHaveDisplayValue('Rice cakes');
  });

  test('a scan causes no request', async () => {
    const { foodLookup } = await scanIntoNewFood();

    expect(foodLookup.requests).not.toContain('0042563008123');
  });

  test('the same barcode fills the field again after it was cleared', async () => {
    const services = await scanIntoNewFood();
    await fillField('Barcode', '');
    await pressButton('Scan barcode');
    await scanBarcode(services, '042563008123');

    expect(getField('Barcode')).toHaveDisplayValue('0042563008123');
  });
});
