import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type EventBatch = {
  coreId: CodegenTypes.Int32;
  /** An array of the core's events. */
  json: string;
};

export interface Spec extends TurboModule {
  /** Starts a core. On Android it gets a new process, and the last one's is killed. */
  launch(coreId: CodegenTypes.Int32): void;
  /** Hands the newest core one request as JSON. */
  send(request: string): void;
  readonly onEvents: CodegenTypes.EventEmitter<EventBatch>;
  /** Android only: this core's process has ended. */
  readonly onProcessEnd: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PythonRuntime');
