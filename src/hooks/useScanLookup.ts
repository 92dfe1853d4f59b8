import { useState } from 'react';
import { isFoodIncomplete } from '../domain/foods';
import type { FoodDestination } from '../navigation/routes';
import type { BarcodeResolution } from '../services/openFoodFacts/barcodeResolver';
import { useBarcodeResolver } from './useBarcodeResolver';
import { useOpenFood } from './useOpenFood';

/** A lookup that gave no food to log: a failure, or a found food that is incomplete. */
export type ScanProblem = BarcodeResolution & { barcode: string };

interface ScanLookup {
  pendingBarcode: string | null;
  problem: ScanProblem | null;
  /** Continues to `destination` with the food of `barcode`, or sets `problem`. */
  openBarcode(barcode: string): Promise<void>;
  resetLookup(): void;
}

export function useScanLookup(destination: FoodDestination): ScanLookup {
  const openFood = useOpenFood();
  const { pendingBarcode, startLookup, cancelLookup } = useBarcodeResolver();
  const [problem, setProblem] = useState<ScanProblem | null>(null);

  return {
    pendingBarcode,
    problem,
    async openBarcode(barcode) {
      setProblem(null);
      const resolution = await startLookup(barcode);
      if (resolution === null) return;
      if (resolution.status === 'found' && !isFoodIncomplete(resolution.food)) {
        openFood(resolution.food, destination);
      } else {
        setProblem({ ...resolution, barcode });
      }
    },
    resetLookup() {
      cancelLookup();
      setProblem(null);
    },
  };
}
