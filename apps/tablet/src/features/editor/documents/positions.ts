import { create } from 'zustand';
import type { EditorDocumentId } from '@coilpad/contracts';

/** Where the user is in a file. */
export interface Position {
  anchor: number;
  head: number;
  line: number;
  column: number;
  /** The offset at the top of the view. */
  top: number;
}

const START: Position = { anchor: 0, head: 0, line: 1, column: 1, top: 0 };

type Positions = Partial<Record<EditorDocumentId, Position>>;

/** Changes with every key, so only the cursor's label may render from it. */
export const usePositions = create<Positions>(() => ({}));

export function positionOf(id: EditorDocumentId, positions = usePositions.getState()): Position {
  return positions[id] ?? START;
}

export function updatePosition(id: EditorDocumentId, patch: Partial<Position>): void {
  usePositions.setState({ [id]: { ...positionOf(id), ...patch } });
}

export function forgetPosition(id: EditorDocumentId): void {
  usePositions.setState(({ [id]: _closed, ...others }) => others, true);
}
