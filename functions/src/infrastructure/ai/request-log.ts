import type { AiDisclosure, AiRequest } from '@tafaddal/domain';
import { AI_REQUESTS } from '../firestore/collections';
import { getDocumentRef, type DocumentRef } from '../firestore/references';
import type { ProjectTransaction } from '../operations/context';
import type { Settings } from '../settings';
import { checkDailyLimit, type QuotaName } from './daily-limit';

type RequestSubject = Pick<AiRequest, 'purpose'> &
  Partial<Pick<AiRequest, 'userId' | 'channelId' | 'conversationId' | 'messageIds'>>;

/** Logs and counts a request in the transaction that authorizes it. Returns null if the daily limit is reached. */
export async function recordRequest(
  { settings, aiDisclosure }: { settings: Settings; aiDisclosure: AiDisclosure },
  context: ProjectTransaction,
  subject: RequestSubject,
  extraQuotaNames: QuotaName[],
): Promise<DocumentRef<AiRequest> | null> {
  const countRequest = await checkDailyLimit(context, ['project', ...extraQuotaNames]);
  if (!countRequest) return null;
  countRequest();
  const ref = getDocumentRef(context.project.ref, AI_REQUESTS);
  context.transaction.create(ref, {
    userId: null,
    channelId: null,
    conversationId: null,
    messageIds: [],
    ...subject,
    providerName: aiDisclosure.providerName,
    model: settings.AI_MODEL,
    createdAt: context.now,
    durationMs: null,
    outcome: null,
  });
  return ref;
}
