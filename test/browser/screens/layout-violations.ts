/**
 * Lists unlabelled controls, controls under 44 points, and content past the window's sides.
 * It runs in the page through `page.evaluate`, so it can use nothing from this module's scope.
 */
export function findLayoutViolations(): string[] {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider'];

  function describeElement(element: Element) {
    return `"${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`;
  }

  function isControl(element: Element) {
    // WCAG exempts an inline link from the minimum target size.
    if (getComputedStyle(element).display === 'inline') return false;
    return element.matches('input, textarea') || CONTROL_ROLES.includes(element.role ?? '');
  }

  function hasOwnText(element: Element) {
    return [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  }

  /** Whether an ancestor scrolls horizontally or truncates its text with an ellipsis. */
  function isOverflowHandled({ parentElement }: Element): boolean {
    if (!parentElement) return false;
    const { overflowX, textOverflow } = getComputedStyle(parentElement);
    return overflowX === 'auto' || textOverflow === 'ellipsis' || isOverflowHandled(parentElement);
  }

  const violations: string[] = [];
  for (const element of document.querySelectorAll('#root *')) {
    const isVisible = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    if (!isVisible || element.closest('[inert], [aria-hidden=true]')) continue;
    if (!isControl(element) && !hasOwnText(element)) continue;

    const { left, right, width, height } = element.getBoundingClientRect();
    if (isControl(element) && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      violations.push(`${describeElement(element)} is ${width} × ${height}`);
    }
    if (isControl(element) && !element.ariaLabel && !element.textContent) {
      violations.push(`${element.outerHTML.slice(0, 120)} has no label`);
    }
    const isOutside = Math.round(left) < 0 || Math.round(right) > window.innerWidth;
    if (isOutside && !isOverflowHandled(element)) {
      violations.push(`${describeElement(element)} spans x = ${left} to ${right}`);
    }
  }
  return violations;
}
