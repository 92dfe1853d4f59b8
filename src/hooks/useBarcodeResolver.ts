import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { resolveBarcode, type BarcodeResolution } from '../services/openFoodFacts/barcodeResolver';

interface BarcodeResolver {
  /** The barcode of the running online request. A stored food never sets it. */
  pendingBarcode: string | null;
  /** Resolves to null if the lookup was cancelled. */
  startLookup(barcode: string): Promise<BarcodeResolution | null>;
  cancelLookup(): void;
}

/** Runs one lookup at a time. A newer lookup cancels it, and so does leaving the screen. */
export function useBarcodeResolver(): BarcodeResolver {
  const { database } = useStore();
  const { foodLookup } = useServices();
  const { settings, language } = usePreferences();
  const { showBoundary } = useErrorBoundary();
  const [pendingBarcode, setPendingBarcode] = useState<string | null>(null);
  const controller = useRef<AbortController | null>(null);

  const cancelLookup = useCallback(() => {
    controller.current?.abort();
    setPendingBarcode(null);
  }, []);
  useFocusEffect(useCallback(() => cancelLookup, [cancelLookup]));

  async function startLookup(barcode: string): Promise<BarcodeResolution | null> {
    cancelLookup();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const sources = { database, foodLookup: settings.onlineLookup ? foodLookup : null };
    const options = { language, signal, onRequestStart: () => setPendingBarcode(barcode) };
    try {
      const resolution = await resolveBarcode(sources, barcode, options);
      if (signal.aborted) return null;
      setPendingBarcode(null);
      return resolution;
    } catch (error) {
      showBoundary(error);
      return null;
    }
  }

  return { pendingBarcode, startLookup, cancelLookup };
}
