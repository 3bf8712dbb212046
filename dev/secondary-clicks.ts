const PRIMARY_BUTTON = 0;

/** In a browser, gesture-handler's `Pressable` treats every mouse button as a press. */
export function ignoreSecondaryClicks(): void {
  window.addEventListener(
    'pointerdown',
    (event) => {
      if (event.button !== PRIMARY_BUTTON) event.stopPropagation();
    },
    true,
  );
}
