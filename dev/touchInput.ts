const LONG_PRESS_DURATION_MS = 450;

/**
 * A browser can follow a long touch with a click on whatever is under the finger by then, such as
 * the menu that the touch opened. A phone never does.
 */
export function suppressClickAfterLongPress(): void {
  let touchStartMs = 0;
  document.addEventListener('touchstart', (event) => (touchStartMs = event.timeStamp), true);
  document.addEventListener(
    'touchend',
    (event) => {
      const isLongPress = event.timeStamp - touchStartMs > LONG_PRESS_DURATION_MS;
      if (isLongPress && event.cancelable) event.preventDefault();
    },
    true,
  );
}
