import { create } from 'zustand';

interface PanesState {
  /** In the order that they were opened. */
  open: string[];
  /** The one that covers the others. */
  front: string | null;
  /** On a narrow window, whether the code covers them all. */
  codeInFront: boolean;
  /** Points, for the panes whose divider the user has dragged. */
  widths: Partial<Record<string, number>>;
}

export const usePanes = create<PanesState>(() => ({
  open: [],
  front: null,
  codeInFront: false,
  widths: {},
}));

export function isPaneOpen(id: string): boolean {
  return usePanes.getState().open.includes(id);
}

/** Opens the pane, or brings it to the front. */
export function showPane(id: string): void {
  usePanes.setState(({ open }) => ({
    open: open.includes(id) ? open : [...open, id],
    front: id,
    codeInFront: false,
  }));
}

export function closePane(id: string): void {
  usePanes.setState((state) => {
    const open = state.open.filter((other) => other !== id);
    return { open, front: state.front === id ? (open.at(-1) ?? null) : state.front };
  });
}

export function closeAllPanes(): void {
  usePanes.setState({ open: [], front: null });
}

/** Uncovers the code on a narrow window. The panes stay open. */
export function revealCode(): void {
  usePanes.setState({ codeInFront: true });
}

export function resizePane(id: string, width: number): void {
  usePanes.setState(({ widths }) => ({ widths: { ...widths, [id]: width } }));
}
