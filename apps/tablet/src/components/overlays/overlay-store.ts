import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayOptions {
  /** The accessible name. */
  label: string;
  /** False keeps it open on Back and on a tap outside. A function may ask the user first. */
  dismissible?: boolean | (() => boolean | Promise<boolean>);
  /** The most points it may be wide, for content such as a diff. */
  width?: number;
}

export interface Overlay extends OverlayOptions {
  id: number;
  kind: 'sheet' | 'dialog';
  content: ReactNode;
  /** It has given its answer and is on its way out. */
  closing: boolean;
  /** Closes it with no answer, if it allows that. */
  dismiss(): Promise<void>;
}

/** Draws an overlay's content. Calling `close` removes the overlay and gives its answer. */
export type RenderOverlay<Answer> = (close: (answer?: Answer) => void) => ReactNode;

interface OverlayState {
  stack: Overlay[];
}

export const useOverlays = create<OverlayState>(() => ({ stack: [] }));

export function hasOpenOverlay({ stack }: OverlayState): boolean {
  return stack.some((overlay) => !overlay.closing);
}

export function useOverlayOpen(): boolean {
  return useOverlays(hasOpenOverlay);
}

export function removeOverlay(id: number): void {
  useOverlays.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.id !== id) }));
}

let lastId = 0;

function present<Answer>(
  kind: Overlay['kind'],
  render: RenderOverlay<Answer>,
  options: OverlayOptions,
): Promise<Answer | undefined> {
  // A double tap must not open the same thing twice.
  const top = useOverlays.getState().stack.at(-1);
  if (top && !top.closing && top.label === options.label && top.kind === kind)
    return Promise.resolve(undefined);

  return new Promise((resolve) => {
    const id = ++lastId;
    const close = (answer?: Answer): void => {
      if (kind === 'dialog') removeOverlay(id);
      else
        useOverlays.setState(({ stack }) => ({
          stack: stack.map((overlay) =>
            overlay.id === id ? { ...overlay, closing: true } : overlay,
          ),
        }));
      resolve(answer);
    };
    const dismiss = async (): Promise<void> => {
      const { dismissible = true } = options;
      if (typeof dismissible === 'function' ? await dismissible() : dismissible) close();
    };
    const overlay: Overlay = {
      ...options,
      id,
      kind,
      content: render(close),
      closing: false,
      dismiss,
    };
    useOverlays.setState(({ stack }) => ({ stack: [...stack, overlay] }));
  });
}

/** Opens a bottom sheet, and resolves to its answer, or to undefined if it is dismissed. */
export function showSheet<Answer = void>(
  render: RenderOverlay<Answer>,
  options: OverlayOptions,
): Promise<Answer | undefined> {
  return present('sheet', render, options);
}

/** As `showSheet`, for a card in the middle of the window. */
export function showDialog<Answer = void>(
  render: RenderOverlay<Answer>,
  options: OverlayOptions,
): Promise<Answer | undefined> {
  return present('dialog', render, options);
}
