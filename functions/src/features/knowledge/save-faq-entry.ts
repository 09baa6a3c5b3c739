import { FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { writeFaqEntry } from './write-faq-entry';

export const saveFaqEntry = defineMutation('saveFaqEntry', async (context) => {
  const { faqEntryId, question, answer } = context.input;
  const ref = getDocumentRef(context.project.ref, FAQ_ENTRIES, faqEntryId);
  await writeFaqEntry(context, ref, { question, answer });
  return { faqEntryId: ref.id };
});
