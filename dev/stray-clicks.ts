/**
 * A browser ends a touch with a click on whatever lies under the finger by then, such as the sheet
 * that the touch opened. A tablet does not.
 */
export function dropStrayClicks(): void {
  let touched: EventTarget[] = [];
  window.addEventListener('pointerdown', (event) => (touched = event.composedPath()), true);
  window.addEventListener(
    'click',
    (event) => {
      const control = (event.target as Element).closest('[tabindex], button');
      if (event.pointerType === 'touch' && control && !touched.includes(control))
        event.stopPropagation();
    },
    true,
  );
}
