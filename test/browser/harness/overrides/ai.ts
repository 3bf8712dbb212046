import { createCloudProviders } from '@coilpad/ai-providers';
import type { CloudProviderId } from '@coilpad/contracts';
import { queryClient } from '../../../../apps/tablet/src/services';
import type { Override } from '../options';

declare global {
  interface Window {
    /** Every state that the query and mutation caches have held, as text. */
    cacheHistory: string[];
  }
}

const withErrors = (_key: string, value: unknown) =>
  value instanceof Error ? { ...value, stack: value.stack, cause: value.cause } : value;

/** With the option `aiAddresses`, the real clients talk to those addresses. */
const override: Override = (services, { aiAddresses }) => {
  if (!aiAddresses) return undefined;

  window.cacheHistory = [];
  const note = (value: unknown) => window.cacheHistory.push(JSON.stringify(value, withErrors));
  queryClient.getQueryCache().subscribe(({ query }) => note([query.queryKey, query.state]));
  queryClient.getMutationCache().subscribe(({ mutation }) => note([mutation?.state]));

  const addresses = aiAddresses as Record<CloudProviderId, string>;
  return { ai: { ...services.ai, cloud: createCloudProviders(services.secrets, addresses) } };
};

export default override;
