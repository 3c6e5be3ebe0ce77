import { QueryClient } from '@tanstack/react-query';

import { reasonOf } from './failure';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // 'always' makes work fail at once when offline, where the default would pause it unseen.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        // What should outlive a screen is in the phone's saved data.
        gcTime: 0,
        retry: (failures, error) => failures === 0 && reasonOf(error) === 'unreachable',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
