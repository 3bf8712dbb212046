export type CloudProviderId = 'openai' | 'anthropic' | 'gemini' | 'deepseek';
export type AiProviderId = CloudProviderId | 'ondevice';

export type AiErrorCode =
  | 'key-rejected'
  /** The key is valid, but not for this model, account or region. */
  | 'forbidden'
  /** The key is valid, but may not list models. It may still generate. */
  | 'models-hidden'
  | 'rate-limit'
  | 'no-credit'
  | 'unknown-model'
  | 'overloaded'
  | 'provider-fault'
  | 'bad-request'
  | 'too-large'
  | 'refused'
  | 'empty'
  /** The reply began, and ended without its end marker. */
  | 'broken-stream'
  /** The reply is not in the provider's documented form. */
  | 'bad-reply'
  | 'network'
  | 'timeout'
  | 'cancelled'
  /** The on-device model is missing, off or not ready. */
  | 'unavailable'
  | 'unsupported-language';

/** What every AI call rejects with. It holds none of the provider's words, which can echo a key. */
export interface AiError extends Error {
  name: 'AiError';
  code: AiErrorCode;
}

export interface AiFile {
  /** Relative to the project. */
  path: string;
  text: string;
}

export interface AiExchange {
  prompt: string;
  reply: string;
}

export interface AiContext {
  /** Ignored on the device, which has one model. */
  model: string;
  file: AiFile | null;
  /** Earlier exchanges of this conversation, oldest first. */
  history: AiExchange[];
  signal: AbortSignal;
  /** Called once, before any text, when the provider has taken the request on. */
  onAccepted(): void;
  /** Each new piece of the reply, in order. */
  onText(piece: string): void;
}

export interface AiReply {
  /** The pieces given to `onText`, joined. Never blank. */
  text: string;
  /** False when the model ran out of room before it had finished. */
  complete: boolean;
}

export interface AiProvider {
  generate(prompt: string, context: AiContext): Promise<AiReply>;
}

export interface CloudAiProvider extends AiProvider {
  /** The keychain item that each request reads its key from. */
  readonly keyName: string;
  readonly defaultModel: string;
  /** The models that write text. It costs nothing, so it also tests the key. */
  listModels(signal?: AbortSignal): Promise<string[]>;
}

export interface OnDeviceAi extends AiProvider {
  isAvailable(): Promise<boolean>;
  /**
   * True where the system has a model, but its library reports usage to its maker. None of that
   * library runs, and the model is unavailable, until `turnOn` has been called in this launch.
   */
  needsOptIn(): Promise<boolean>;
  /** Resolves once the model is ready, which may take a download. */
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
}

export interface AiServices {
  cloud: Record<CloudProviderId, CloudAiProvider>;
  onDevice: OnDeviceAi;
}
