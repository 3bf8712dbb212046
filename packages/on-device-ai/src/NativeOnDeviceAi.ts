import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type Snapshot = {
  requestId: string;
  /** The whole reply so far. */
  text: string;
};

/** A rejection's `code` is an `AiErrorCode`. */
export interface Spec extends TurboModule {
  isAvailable(): Promise<boolean>;
  needsOptIn(): Promise<boolean>;
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  /** Resolves, after the last snapshot, to whether the model finished its reply. */
  generate(requestId: string, instructions: string, prompt: string): Promise<boolean>;
  cancel(requestId: string): void;
  readonly onSnapshot: CodegenTypes.EventEmitter<Snapshot>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OnDeviceAi');
