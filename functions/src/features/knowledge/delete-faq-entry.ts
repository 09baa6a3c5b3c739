import { FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { writeFaqEntry } from './write-faq-entry';

export const deleteFaqEntry = defineMutation('deleteFaqEntry', (context) =>
  writeFaqEntry(context, getDocumentRef(context.project.ref, FAQ_ENTRIES, context.input.faqEntryId), null),
);
