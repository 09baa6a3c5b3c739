import type { ChannelKind, Project } from '@tafaddal/domain';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';

export interface Identity {
  customerId: string;
}

const IDENTITIES = defineCollection<Identity>('identities');

/** `value` is a provider's customer id, or an E.164 number if `namespace` is `phone`. */
export function getIdentityRef(
  projectRef: DocumentRef<Project>,
  namespace: ChannelKind | 'phone',
  value: string,
): DocumentRef<Identity> {
  return getDocumentRef(projectRef, IDENTITIES, createHashedId(namespace, value));
}
