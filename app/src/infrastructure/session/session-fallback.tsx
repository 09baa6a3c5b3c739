import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import type { LiveResult } from '../firestore/live-query.hook';

/** Fills the window until `query`, which every screen depends on, has data. */
export function SessionFallback({ query }: { query: LiveResult<unknown> }): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}
