import { create } from 'zustand';
import type { EditorDocumentId } from '@coilpad/contracts';

export interface Check {
  errors: number;
  warnings: number;
}

interface PageStatus {
  /** Whether the code has the keyboard. */
  focused: boolean;
  /** Each document's last check. A new check is a new object, even with equal counts. */
  checks: Partial<Record<EditorDocumentId, Check>>;
}

export const usePageStatus = create<PageStatus>(() => ({ focused: false, checks: {} }));
