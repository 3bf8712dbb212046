import type { Services } from '@coilpad/contracts';

let current: Services | null = null;

/** Called once at launch with what the entry point handed to `<App>`. */
export function provideServices(services: Services): void {
  current = services;
}

export function getServices(): Services {
  if (!current) throw new Error('Services were used before the app launched.');
  return current;
}
