import { FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { readQuestionRecords } from './unanswered/unanswered-questions';
import { writeAuditedFaqEntry } from './write-faq-entry';

export const saveFaqEntry = defineMutation('saveFaqEntry', async (context) => {
  const { faqEntryId, question, answer, translation, expectedRevision, answeredQuestion } = context.input;
  const ref = getDocumentRef(context.project.ref, FAQ_ENTRIES, faqEntryId);
  const questionRecords = answeredQuestion ? await readQuestionRecords(context, answeredQuestion) : [];
  await writeAuditedFaqEntry(context, { ref, text: { question, answer, translation }, expectedRevision });
  for (const record of questionRecords) context.transaction.delete(record.ref);
  return { faqEntryId: ref.id };
});
