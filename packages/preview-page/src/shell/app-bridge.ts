import type { PreviewCommand, PreviewEvent, PreviewGreeting } from '@coilpad/contracts';

declare const ReactNativeWebView: { postMessage(text: string): void };

let key: string | null = null;

export function tellApp(event: PreviewEvent): void {
  if (key !== null) ReactNativeWebView.postMessage(key + JSON.stringify(event));
}

export function connectToApp(onCommand: (command: PreviewCommand) => void): void {
  function receive(event: Event): void {
    // The app dispatches its messages by script. Anything the browser itself delivers came from
    // a frame, even with no source, which is how a message from a removed frame arrives.
    if (event.isTrusted) return;
    const command = JSON.parse((event as MessageEvent<string>).data) as PreviewCommand;
    if (command.type !== 'connect') return onCommand(command);
    // The user's page can greet the app too, and must not restart the preview by it.
    if (command.key === key) return;
    key = command.key;
    tellApp({ type: 'ready' });
  }
  // iOS dispatches on the window and Android on the document.
  window.addEventListener('message', receive);
  document.addEventListener('message', receive);
  ReactNativeWebView.postMessage('hello' satisfies PreviewGreeting);
}
