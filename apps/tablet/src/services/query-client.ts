import { QueryClient } from '@tanstack/react-query';

/**
 * Nothing is retried or held back for the network unless a caller asks for that: a request that
 * costs the user money must not go out later by itself.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
