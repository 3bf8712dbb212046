import type { MessageFromEditorPage, MessageToEditorPage } from '@coilpad/contracts';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

export function send(message: MessageFromEditorPage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function notify(tone: 'info' | 'error', message: string): void {
  send({ type: 'notice', tone, message });
}

/** The app dispatches its messages by script: on `window` on iOS and `document` on Android. */
export function listen(receive: (message: MessageToEditorPage) => void): void {
  // Capturing on `window` also sees events sent to `document`, and sees each once.
  window.addEventListener(
    'message',
    ({ source, isTrusted, data }) => {
      if (source === null && !isTrusted && typeof data === 'string') receive(JSON.parse(data));
    },
    { capture: true },
  );
}
