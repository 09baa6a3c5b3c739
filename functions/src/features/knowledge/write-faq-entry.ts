import { LIMITS, OperationError, type FaqEntry } from '@tafaddal/domain';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { assertRevision, reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

type FaqText = Pick<FaqEntry, 'question' | 'answer'>;

/** Running totals in one document, so that the limits are checked without reading the entries. */
const FAQ_TOTALS = defineCollection<{ entryCount: number; totalLength: number }>('faqTotals');

function getTextLength(text: FaqText | null): number {
  return text ? text.question.length + text.answer.length : 0;
}

/** Creates or replaces the entry at `ref`, or deletes it if `text` is null. */
export async function writeFaqEntry(
  { transaction, project, now, input }: ProjectTransaction & { input: { expectedRevision?: number | null } },
  ref: DocumentRef<FaqEntry>,
  text: FaqText | null,
): Promise<void> {
  const totalsRef = getDocumentRef(project.ref, FAQ_TOTALS, 'current');
  const [storedEntry, totals] = await readDocuments([ref, totalsRef], transaction);
  const fields = text && reviseFields(storedEntry, text, input.expectedRevision);
  if (!text && storedEntry) assertRevision(storedEntry, input.expectedRevision);
  const entryCount = (totals?.entryCount ?? 0) + (text ? 1 : 0) - (storedEntry ? 1 : 0);
  const totalLength = (totals?.totalLength ?? 0) + getTextLength(text) - getTextLength(storedEntry);
  if (entryCount > LIMITS.faqEntryCount) {
    throw new OperationError('faq_entry_limit_reached', `entryCount=${entryCount} exceeds ${LIMITS.faqEntryCount}`);
  }
  if (totalLength > LIMITS.faqTotalLength) {
    throw new OperationError('faq_length_limit_reached', `totalLength=${totalLength} exceeds ${LIMITS.faqTotalLength}`);
  }

  if (fields) transaction.set(ref, { ...fields, projectId: project.id, createdAt: storedEntry?.createdAt ?? now });
  else transaction.delete(ref);
  transaction.set(totalsRef, { entryCount, totalLength });
  transaction.update(project.ref, { knowledgeVersion: project.knowledgeVersion + 1 });
}
