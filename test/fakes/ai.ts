import type { AiContext } from '@coilpad/contracts';
import type { Snapshot, Spec } from '../../packages/on-device-ai/src/NativeOnDeviceAi';

/** A context that notes what a provider tells it. */
export function recordingContext(overrides: Partial<AiContext> = {}) {
  const controller = new AbortController();
  const pieces: string[] = [];
  /** For each call of `onAccepted`, the number of pieces that came before it. */
  const acceptedAt: number[] = [];
  const context: AiContext = {
    model: 'model',
    file: null,
    history: [],
    signal: controller.signal,
    onAccepted: () => acceptedAt.push(pieces.length),
    onText: (piece) => pieces.push(piece),
    ...overrides,
  };
  return { context, pieces, acceptedAt, cancel: () => controller.abort() };
}

type ModelScript = (prompt: string, snapshot: (text: string) => void) => Promise<boolean>;

/** The native `OnDeviceAi` module, with `script` in place of the model. */
export function scriptedSystemModel(script: ModelScript) {
  const listeners = new Set<(snapshot: Snapshot) => void>();
  const cancelled: string[] = [];
  const native = {
    generate: (requestId: string, _instructions: string, prompt: string) =>
      script(prompt, (text) => listeners.forEach((listener) => listener({ requestId, text }))),
    cancel: (requestId: string) => cancelled.push(requestId),
    onSnapshot(listener: (snapshot: Snapshot) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  } as unknown as Spec;
  return { native, listeners, cancelled };
}
