import { canReadConversation, LIMITS, type Conversation, type User } from '@tafaddal/domain';
import { MEMBERS, USERS } from '@server/infrastructure/firestore/collections';
import { readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import type { TaskContext } from '@server/infrastructure/tasks/task-handler';

export interface Recipient {
  user: Stored<User>;
  /** Those that `user` may read; never empty. */
  conversations: Stored<Conversation>[];
}

/** The members who may now read any of `conversations`. `userIds` limits the candidates. */
export async function readRecipients(
  { db, projectRef }: TaskContext<object>,
  conversations: Stored<Conversation>[],
  userIds?: string[],
): Promise<Recipient[]> {
  const members = await (userIds
    ? readDocuments(userIds.map((userId) => getDocumentRef(projectRef, MEMBERS, userId)))
    : readQuery(getCollection(projectRef, MEMBERS).where('status', '==', 'active').limit(LIMITS.memberCount)));
  const readers = members.flatMap((member) => {
    const readable = conversations.filter((conversation) => member && canReadConversation(member, conversation));
    return member && readable.length > 0 ? { userId: member.id, readable } : [];
  });
  const users = await readDocuments(readers.map(({ userId }) => getDocumentRef(db, USERS, userId)));
  return readers.flatMap(({ readable }, index) => {
    const user = users[index];
    return user && !user.deletionScheduledAt ? { user, conversations: readable } : [];
  });
}
