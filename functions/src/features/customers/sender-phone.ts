import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

/**
 * For a transaction that takes `phones` from their holders, so that no reply goes to a stranger. Returns the function
 * that clears every such `senderPhone`, to be called after the transaction's last read.
 */
export async function prepareSenderPhoneRelease(
  { transaction, project }: ProjectTransaction,
  phones: (string | null)[],
): Promise<() => void> {
  const senderPhones = phones.filter((phone) => phone !== null);
  const conversations =
    senderPhones.length > 0
      ? await readQuery(getCollection(project.ref, CONVERSATIONS).where('senderPhone', 'in', senderPhones), transaction)
      : [];
  return () => conversations.forEach(({ ref }) => transaction.update(ref, { senderPhone: null }));
}
