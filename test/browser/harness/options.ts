import type { Services } from '@coilpad/contracts';

/** Text, or bytes. A path that ends in `/` is an empty folder. */
export type SeedFiles = Record<string, string | number[]>;

/** Must survive JSON. Overrides read their own keys from it. */
export interface LaunchOptions {
  /** Written once, before the first launch. */
  projects?: Record<string, SeedFiles>;
  unlocked?: boolean;
  /** Free uses already spent, by counter. */
  used?: Record<string, number>;
  [overrideOption: string]: unknown;
}

/** The default export of each file in `overrides/`. It returns the services that it replaces. */
export type Override = (
  services: Services,
  options: LaunchOptions,
) => Partial<Services> | undefined | Promise<Partial<Services> | undefined>;

export const OPTIONS_KEY = 'launch-options';

declare global {
  interface Window {
    coilpad: { services: Services; projectFolder(name: string): Promise<string> };
  }
}
