import { HOUR_MS, type OperationOutput } from '@tafaddal/domain';
import type { QueryResult } from '@/components/ui/query-state';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';

export function useMetaLoginKinds(): QueryResult<OperationOutput<'listMetaLoginKinds'>> {
  return useOperationQuery('listMetaLoginKinds', {}, { staleTime: HOUR_MS });
}
