import {
  isTranslationPending,
  keepTranslation,
  LIMITS,
  OperationError,
  type AuditValues,
  type FaqEntry,
  type TranslatableText,
} from '@tafaddal/domain';
import { incrementKnowledgeVersion } from '@server/features/projects/increment-knowledge-version';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { assertRevision, reviseFields } from '@server/infrastructure/firestore/revision';
import type { MemberTransaction, ProjectTransaction } from '@server/infrastructure/operations/context';
import { auditRecordEdit, type RecordEdit } from '@server/shared/record-audit-event';
import { enqueueTranslations } from './tasks';

/** Creates or replaces the entry at `ref`, or deletes it if `text` is null. */
interface FaqChange {
  ref: DocumentRef<FaqEntry>;
  text: TranslatableText | null;
  expectedRevision?: number | null;
}

interface FaqTotals {
  entryCount: number;
  totalLength: number;
}

/** Running totals in one document, so that the limits are checked without reading the entries. */
const FAQ_TOTALS = defineCollection<FaqTotals>('faqTotals');

function getTextLength(text: TranslatableText | null): number {
  return text ? text.question.length + text.answer.length : 0;
}

function getAuditValues({ question, answer, translation }: TranslatableText): AuditValues {
  return { question, answer, translation: translation && `${translation.question}\n${translation.answer}` };
}

export async function writeFaqEntries(context: ProjectTransaction, changes: FaqChange[]): Promise<RecordEdit[]> {
  const { transaction, project, now } = context;
  const totalsRef = getDocumentRef(project.ref, FAQ_TOTALS, 'current');
  const refs = changes.map(({ ref }) => ref);
  const [totals, ...storedEntries] = await readDocuments<[FaqTotals, ...FaqEntry[]]>([totalsRef, ...refs], transaction);
  let { entryCount = 0, totalLength = 0 } = totals ?? {};
  const edits: RecordEdit[] = [];
  const untranslatedIds: string[] = [];
  for (const [index, { ref, text, expectedRevision }] of changes.entries()) {
    const storedEntry = storedEntries[index] ?? null;
    entryCount += (text ? 1 : 0) - (storedEntry ? 1 : 0);
    totalLength += getTextLength(text) - getTextLength(storedEntry);
    edits.push({
      label: (text ?? storedEntry)?.question ?? '',
      before: storedEntry && getAuditValues(storedEntry),
      after: text && getAuditValues(keepTranslation(text, storedEntry)),
    });
    if (text) {
      const fields = reviseFields(storedEntry, keepTranslation(text, storedEntry), expectedRevision);
      transaction.set(ref, { ...fields, projectId: project.id, createdAt: storedEntry?.createdAt ?? now });
      if (isTranslationPending(fields)) untranslatedIds.push(ref.id);
    } else if (storedEntry) {
      assertRevision(storedEntry, expectedRevision);
      transaction.delete(ref);
    }
  }
  if (entryCount > LIMITS.faqEntryCount) {
    throw new OperationError('faq_entry_limit_reached', `entryCount=${entryCount} exceeds ${LIMITS.faqEntryCount}`);
  }
  if (totalLength > LIMITS.faqTotalLength) {
    throw new OperationError('faq_length_limit_reached', `totalLength=${totalLength} exceeds ${LIMITS.faqTotalLength}`);
  }
  transaction.set(totalsRef, { entryCount, totalLength });
  incrementKnowledgeVersion(context);
  enqueueTranslations(context, { faqEntryIds: untranslatedIds });
  return edits;
}

export async function writeAuditedFaqEntry(context: MemberTransaction, change: FaqChange): Promise<void> {
  for (const edit of await writeFaqEntries(context, [change])) await auditRecordEdit(context, 'faq_entry', edit);
}
