import { FAQ_ENTRIES } from '../../infrastructure/firestore/collections';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import { defineMutation } from '../../infrastructure/operations/define-operation';
import { writeFaqEntry } from './write-faq-entry';

export const saveFaqEntry = defineMutation('saveFaqEntry', async (context) => {
  const { faqEntryId, question, answer } = context.input;
  const ref = getDocumentRef(context.project.ref, FAQ_ENTRIES, faqEntryId);
  await writeFaqEntry(context, ref, { question, answer });
  return { faqEntryId: ref.id };
});
