import { QueryClient } from '@tanstack/react-query';

// The app does not track connectivity, so a request is always tried and never paused.
// A mutation holds what the learner typed, so it is dropped as soon as its screen closes.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
