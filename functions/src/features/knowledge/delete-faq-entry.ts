import { FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { writeAuditedFaqEntry } from './write-faq-entry';

export const deleteFaqEntry = defineMutation('deleteFaqEntry', (context) => {
  const { faqEntryId, expectedRevision } = context.input;
  const ref = getDocumentRef(context.project.ref, FAQ_ENTRIES, faqEntryId);
  return writeAuditedFaqEntry(context, { ref, text: null, expectedRevision });
});
