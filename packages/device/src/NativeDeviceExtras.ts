import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeEntry = {
  /** Relative to the folder that was scanned. */
  path: string;
  /** `file` or `folder`. */
  kind: string;
  size: number;
  modifiedAt: number;
};

export type NativePickedEntry = {
  path: string;
  /** `file`, `folder` or `link`. */
  kind: string;
  size: number;
  uri: string;
};

/** What the device libraries cannot do. */
export interface Spec extends TurboModule {
  /** Null where nothing exists. react-native-fs rounds this time to seconds on Android. */
  stat(path: string): Promise<NativeEntry | null>;
  /** A folder's files and folders in one call, parents first. Links are left out. */
  scan(folder: string, deep: boolean): Promise<NativeEntry[]>;
  /** The system's atomic rename, after flushing the file to storage if `flush` is set. */
  rename(source: string, target: string, flush: boolean): Promise<void>;
  walkPicked(folderUri: string, limit: number): Promise<NativePickedEntry[]>;
  pickedName(folderUri: string): Promise<string>;
  copyPicked(uri: string, target: string): Promise<void>;
  keepAwake(awake: boolean): void;
  /** Terminates the web views' shared renderer process. No effect on iOS or before Android 10. */
  terminateWebRenderer(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceExtras');
