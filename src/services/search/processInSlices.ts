// Half a frame at 60 Hz.
const SLICE_DURATION_MS = 8;

/** Calls `processItem` for each item, and lets the event loop handle input between time slices. */
export async function processInSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    processItem(item);
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }
}
