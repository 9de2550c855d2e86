import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Preview } from './panel/Preview';

const POLL_INTERVAL_MS = 1500;

const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      refetchInterval: POLL_INTERVAL_MS,
      retry: false,
      networkMode: 'always',
    },
    mutations: {
      networkMode: 'always',
      onSuccess: (): Promise<void> => queryClient.invalidateQueries(),
    },
  },
});

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <QueryClientProvider client={queryClient}>
    <Preview />
  </QueryClientProvider>,
);
