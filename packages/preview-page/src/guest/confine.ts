import { patchMethod } from './patch';

/**
 * Peer connections ignore the security policy. The two bridges are open to every frame of a web
 * view; the app ignores what comes through them without the shell's key.
 */
const WITHHELD = ['RTCPeerConnection', 'webkitRTCPeerConnection', 'ReactNativeWebView', 'webkit'];

/** Closes what the sandbox and the security policy leave open. */
export function confine(): void {
  for (const name of WITHHELD) {
    Reflect.deleteProperty(window, name);
    if (name in window) Reflect.defineProperty(window, name, { value: undefined });
  }
  Reflect.set(window, 'parent', window);
  // A page that focuses a field as it loads would take the keyboard from the editor at each edit.
  const onlyWhileInUse = (
    _: unknown,
    act: (...values: unknown[]) => void,
    ...values: unknown[]
  ): void => {
    if (document.hasFocus()) act(...values);
  };
  patchMethod(window, 'focus', onlyWhileInUse);
  patchMethod(HTMLElement.prototype, 'focus', onlyWhileInUse);
  patchMethod(HTMLInputElement.prototype, 'select', onlyWhileInUse);
  patchMethod(HTMLTextAreaElement.prototype, 'select', onlyWhileInUse);
}
