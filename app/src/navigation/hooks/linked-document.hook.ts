import { OperationError } from '@tafaddal/domain';
import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '@/components/ui/toast.store';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import type { DocumentReference } from '@/infrastructure/firestore/query-builder';

/** Opens the document that a route parameter names, or says that it is deleted. `clearLink` removes the parameter. */
export function useLinkedDocument<Item>(
  reference: DocumentReference<Item> | null,
  { openDocument, clearLink }: { openDocument: (document: Item) => void; clearLink: () => void },
): void {
  const { data } = useLiveDocument(reference);
  const followLink = useEffectEvent((document: Item | null) => {
    clearLink();
    if (document) openDocument(document);
    else showErrorToast(new OperationError('not_found', `path=${reference?.path} does not exist`));
  });
  const linkedDocument = reference ? data : undefined;
  useEffect(() => {
    if (linkedDocument !== undefined) followLink(linkedDocument);
  }, [linkedDocument]);
}
