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

/** A computation that yields its completed fraction, so that it can run with or without pauses. */
export type Steps<Result> = Generator<number, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsWithProgress<Result>(
  steps: Steps<Result>,
  onProgress: ProgressListener,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await onProgress(step.value);
    step = steps.next();
  }
  return step.value;
}
