import './panel.css';

import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { DevPanel } from './DevPanel';

const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
});

export function FramedPreview() {
  return (
    <main className="framed-preview" lang="en">
      <div className="phone-frame">
        <iframe title="Rispondo" src={import.meta.env.BASE_URL} />
      </div>
      <QueryClientProvider client={queryClient}>
        <DevPanel />
      </QueryClientProvider>
    </main>
  );
}
