/** Receives the completed fraction, from 0 to 1. Callers await it, so that it can draw a frame. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export function ignoreProgress(): void {}

/** Returns the listener of a step that spans `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}
