import { useRef, useState } from 'react';
import type { ProgressListener } from '../services/backup/progress';

const MIN_DRAW_INTERVAL_MS = 100;

interface ProgressFraction {
  fraction: number;
  /** Pauses the caller until the frame is drawn: at 0, at 1, and at intervals between them. */
  reportProgress: ProgressListener;
}

/** An animation frame callback runs before its frame is drawn; a timer set in it runs after. */
function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useProgressFraction(): ProgressFraction {
  const [fraction, setFraction] = useState(0);
  const lastDrawTimeMs = useRef(0);

  async function reportProgress(nextFraction: number): Promise<void> {
    const isDue = performance.now() - lastDrawTimeMs.current >= MIN_DRAW_INTERVAL_MS;
    if (!isDue && nextFraction > 0 && nextFraction < 1) return;
    setFraction(nextFraction);
    await waitForNextFrame();
    lastDrawTimeMs.current = performance.now();
  }

  return { fraction, reportProgress };
}
