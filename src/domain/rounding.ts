// A double holds almost 16 significant digits; the last two absorb the error of a few operations.
const RELIABLE_DIGIT_COUNT = 14;

/** Rounds half away from zero, ignoring binary floating-point error: 287.49999999999994 is 288. */
export function roundHalfUp(value: number, fractionDigits: number = 0): number {
  const scale = 10 ** fractionDigits;
  const scaledMagnitude = Number((Math.abs(value) * scale).toPrecision(RELIABLE_DIGIT_COUNT));
  const magnitude = Math.round(scaledMagnitude) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
