import { DAY_MS, type ChannelKind, type Project } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChannelContact } from '@server/infrastructure/channels/inbound-event';
import type { EncryptionSettings } from '@server/infrastructure/encryption';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createKeyedHash } from '@server/infrastructure/hash';
import { getContactIdentityRefs, type Identity } from './identities';

/** WhatsApp's history covers 180 days, and Meta may repeat a webhook for 7 more. */
const RECORD_LIFETIME_MS = 187 * DAY_MS;

interface ErasedIdentity {
  erasedAt: Date;
  expiresAt: Date;
}

interface ErasureScope {
  settings: EncryptionSettings;
  projectRef: DocumentRef<Project>;
  transaction?: Transaction;
}

/** Keeps an import from restoring an erased customer. An id is a keyed hash, so the database alone reveals no number. */
const ERASED_IDENTITIES = defineCollection<ErasedIdentity>('erasedIdentities');

function getErasedIdentityRef(
  { settings, projectRef }: ErasureScope,
  identityRef: DocumentRef<Identity>,
): DocumentRef<ErasedIdentity> {
  return getDocumentRef(projectRef, ERASED_IDENTITIES, createKeyedHash(settings.ENCRYPTION_SECRET, identityRef.path));
}

export function recordErasedIdentities(
  scope: Required<ErasureScope>,
  identities: Stored<Identity>[],
  erasedAt: Date,
): void {
  const expiresAt = addMilliseconds(erasedAt, RECORD_LIFETIME_MS);
  for (const { ref } of identities) scope.transaction.set(getErasedIdentityRef(scope, ref), { erasedAt, expiresAt });
}

/** When a customer who had one of the identities of `contact` was last erased. */
export async function readErasureTime(
  scope: ErasureScope,
  kind: ChannelKind,
  contact: ChannelContact,
): Promise<Date | null> {
  const refs = getContactIdentityRefs(scope.projectRef, kind, contact).map((ref) => getErasedIdentityRef(scope, ref));
  const erasureTimes = (await readDocuments(refs, scope.transaction)).flatMap((record) => record?.erasedAt ?? []);
  return erasureTimes.length > 0 ? max(erasureTimes) : null;
}
