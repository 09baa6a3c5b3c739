import type { UseQueryOptions } from '@tanstack/react-query';

type DeferredComponents = typeof import('./deferred-components');

declare module '@/navigation/lazy-component' {
  interface DeferredRegistry {
    components: DeferredComponents;
  }
}

// React.lazy is not used: it never retries a failed import, and Suspense shows its fallback for at least 300 ms.
export const DEFERRED_QUERY: UseQueryOptions<DeferredComponents> = {
  queryKey: ['deferredComponents'],
  queryFn: () => import('./deferred-components'),
  staleTime: Infinity,
  structuralSharing: false,
};
