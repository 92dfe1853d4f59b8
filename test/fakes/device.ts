import { useSyncExternalStore } from 'react';

export const US_ENGLISH = { languageCode: 'en', regionCode: 'US', decimalSeparator: '.' };
export const GERMAN = { languageCode: 'de', regionCode: 'DE', decimalSeparator: ',' };

const INITIAL_DEVICE = { locales: [US_ENGLISH], colorScheme: 'light' };

let device = INITIAL_DEVICE;
const listeners = new Set<() => void>();

function subscribeToDevice(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Changes the phone's system settings. While the app runs, call it inside `act`. */
export function configureDevice(changes: Partial<typeof device>) {
  device = { ...device, ...changes };
  listeners.forEach((listener) => listener());
}

export function resetDevice() {
  device = INITIAL_DEVICE;
}

export function useDeviceLocales() {
  return useSyncExternalStore(subscribeToDevice, () => device.locales);
}

export function useDeviceColorScheme() {
  return useSyncExternalStore(subscribeToDevice, () => device.colorScheme);
}
