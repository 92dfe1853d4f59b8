import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // Only the app writes to its database, and each write invalidates what it affects.
        staleTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
