import type { FromFrame, ToFrame } from '../frame-messages';

/** The frame's loader leaves the port here. */
const port = Reflect.get(window, 'port') as MessagePort;
Reflect.deleteProperty(window, 'port');

export function tellShell(message: FromFrame): void {
  port.postMessage(message);
}

export function listenToShell(listener: (message: ToFrame) => void): void {
  port.onmessage = ({ data }) => listener(data);
}
