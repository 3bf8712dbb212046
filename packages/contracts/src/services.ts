import type { ComponentType } from 'react';
import type { AiServices } from './ai';
import type { Billing } from './billing';
import type {
  Device,
  NetworkState,
  RecordStore,
  SecretStore,
  SvgImageProps,
  WebPageProps,
} from './device';
import type { FilePicker, FileSystem } from './files';
import type { RepoHost } from './hosting';
import type { PythonRuntime } from './python';

/** What the tablet itself provides. */
export interface DeviceServices {
  files: FileSystem;
  picker: FilePicker;
  records: RecordStore;
  secrets: SecretStore;
  network: NetworkState;
  device: Device;
  WebPage: ComponentType<WebPageProps>;
  SvgImage: ComponentType<SvgImageProps>;
}

/** Everything outside the app. An entry point builds this once and hands it to `<App>`. */
export interface Services extends DeviceServices {
  python: PythonRuntime;
  ai: AiServices;
  repoHost: RepoHost;
  billing: Billing;
}
