import { FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { writeFaqEntries } from './write-faq-entry';

export const saveFaqEntry = defineMutation('saveFaqEntry', async (context) => {
  const { faqEntryId, question, answer, translation, expectedRevision } = context.input;
  const ref = getDocumentRef(context.project.ref, FAQ_ENTRIES, faqEntryId);
  await writeFaqEntries(context, [{ ref, text: { question, answer, translation }, expectedRevision }]);
  return { faqEntryId: ref.id };
});
