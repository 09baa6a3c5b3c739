import { PROJECT_RECORD_KINDS, type Conversation, type RecordDraft, type WithId } from '@tafaddal/domain';
import { startOfMinute } from 'date-fns/startOfMinute';
import { getCatalogItemsQuery } from '@/features/catalog/services/catalog.service';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useLiveDocument, useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { getRecordDraftReference } from '../services/record-draft.service';
import { refreshOrderDraft } from '../services/refresh-order-draft';

/** The conversation's open draft. An order's is null until the catalog has loaded, so that no old price is shown. */
export function useRecordDraft({ id, draftId }: WithId<Conversation>): RecordDraft | null {
  const scope = useProjectScope();
  const kind = PROJECT_RECORD_KINDS[useProject().type];
  const { data: draft } = useLiveDocument(draftId ? getRecordDraftReference(scope, id, kind) : null);
  const { data: catalogItems } = useLiveQuery(draftId && kind === 'orders' ? getCatalogItemsQuery(scope) : null);
  const minuteStartMs = useClockValue((now) => +startOfMinute(now));
  if (!draft || draft.draftId !== draftId) return null;
  if (draft.kind !== 'orders') return draft;
  return catalogItems ? refreshOrderDraft(draft, catalogItems, new Date(minuteStartMs)) : null;
}
