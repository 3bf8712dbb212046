import type { Page } from '@playwright/test';

interface Fiber {
  type: { name?: string } | null;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare global {
  interface Window {
    rendered: Set<string>;
  }
}

/** Listens to React's commits, as its developer tools do. Call it before the app launches. */
export function watchRenders(page: Page) {
  return page.addInitScript(() => {
    const PERFORMED_WORK = 1;
    const visit = (parent: Fiber) => {
      if (parent.child === parent.alternate?.child) return;
      for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
        if (fiber.flags & PERFORMED_WORK) window.rendered.add(fiber.type?.name ?? 'unnamed');
        else visit(fiber);
      }
    };
    Object.assign(window, {
      rendered: new Set(),
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_renderer: number, root: { current: Fiber }) => visit(root.current),
      },
    });
  });
}

/** The names of the outermost components that rendered while `action` ran. */
export async function renderedDuring(page: Page, action: () => Promise<unknown>) {
  await page.evaluate(() => window.rendered.clear());
  await action();
  return page.evaluate(() => [...window.rendered]);
}
