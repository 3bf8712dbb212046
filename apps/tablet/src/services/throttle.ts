export interface Throttle {
  /** Runs the callback after `delayMs`, unless a run is already scheduled. */
  schedule(delayMs: number): void;
  cancel(): void;
}

/** Coalesces a burst of events into one trailing call. The delay can differ from run to run. */
export function createThrottle(callback: () => void): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(delayMs) {
      timer ??= setTimeout(() => {
        timer = undefined;
        callback();
      }, delayMs);
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
