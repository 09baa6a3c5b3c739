import { getConsentState, MINUTE_MS, type AiDisclosure, type ConsentRecord, type ConsentState } from '@tafaddal/domain';
import type { QueryResult } from '@/components/ui/query-state';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';

export function useAiDisclosure(): QueryResult<AiDisclosure> {
  return useOperationQuery('getAiDisclosure', {}, { staleTime: 5 * MINUTE_MS, meta: { isPersisted: true } });
}

/** Until the disclosure has loaded, an approval is shown as current. The server decides in any case. */
function useConsentState(record: ConsentRecord): ConsentState {
  return getConsentState(record, useAiDisclosure().data?.disclosureId ?? record.aiDisclosureId ?? '');
}

export function useProjectConsentState(): ConsentState {
  return useConsentState(useProject());
}

export function useMemberConsentState(): ConsentState {
  return useConsentState(useMember());
}
