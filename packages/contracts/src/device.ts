import type { Ref } from 'react';

export type Unsubscribe = () => void;

/** Small text records. Android allows about 2 MB a value, so bulk data belongs in files. */
export interface RecordStore {
  get(key: string): Promise<string | null>;
  /** Every record whose key starts with `prefix`. */
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** The keychain. Secrets stay on this device and out of backups. */
export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkState {
  /** Reports the present state soon after the call, then each change. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'success' | 'error';

export interface Device {
  readonly appVersion: string;
  copyText(text: string): Promise<void>;
  /** Opens the share sheet for a file in the sandbox. Resolves when it closes, shared or not. */
  shareFile(path: string): Promise<void>;
  /** Opens an `https` address in the system's browser. */
  openLink(address: string): Promise<void>;
  haptic(kind: HapticKind): void;
  keepAwake(awake: boolean): void;
  /** Reports promise rejections that nothing handled, which release builds would drop. */
  onUnhandledError(listener: (error: unknown) => void): Unsubscribe;
}

export interface WebPageHandle {
  /** Arrives in the page as a `message` event with no `source`, on `window` or `document`. */
  post(message: string): void;
  /** Gives the web view the keyboard, so that the page can focus a field. */
  focus(): void;
  /**
   * Terminates the renderer process that Android's web views share, which a hung script keeps busy
   * even after its view is removed. Every web view then gets `onTerminated`.
   */
  terminateRenderer?(): void;
}

/** A web view that shows one of the app's two bundled pages, and fills its parent. */
export interface WebPageProps {
  page: 'editor' | 'preview';
  /** The accessible name. */
  label: string;
  /** Shown until the page paints. */
  backgroundColor: string;
  ref: Ref<WebPageHandle>;
  /**
   * Text given to `window.ReactNativeWebView.postMessage`. On a tablet any frame inside the page
   * can call that too, so treat it as untrusted.
   */
  onMessage(message: string): void;
  /** The system ended the page's process. The view loads the page again by itself. */
  onTerminated(): void;
}

/** Renders an untrusted SVG document, scaled to fit its parent, without scripts or network access. */
export interface SvgImageProps {
  markup: string;
  /** Called if `markup` cannot be rendered. */
  onError(): void;
}
