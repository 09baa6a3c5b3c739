import { LIMITS, type Channel, type Member, type Project, type Staff, type User, type WithId } from '@tafaddal/domain';
import type { LazyFirestore } from '../firebase/firebase-client';
import { getProjectCollection, type ProjectScope } from '../firestore/collections';
import { collectionGroup, doc, orderBy, query, where, type DocumentReference } from '../firestore/query-builder';
import { defineQuery, MEMBERSHIPS_KEY, type QueryDefinition } from '../firestore/query-definition';

const MEMBERSHIP_LIMIT = 100;
// The directory also holds former members and staff without an account.
const STAFF_LIMIT = 5 * LIMITS.memberCount;

export function getUserReference(firestore: LazyFirestore, userId: string): DocumentReference<WithId<User>> {
  return doc(firestore, 'users', userId);
}

export function getProjectReference({ firestore, projectId }: ProjectScope): DocumentReference<WithId<Project>> {
  return doc(firestore, 'projects', projectId);
}

export function getMembershipsQuery(firestore: LazyFirestore, userId: string): QueryDefinition<WithId<Member>> {
  const members = collectionGroup<WithId<Member>>(firestore, 'members');
  return {
    key: [MEMBERSHIPS_KEY, userId],
    query: query(members, where('userId', '==', userId)),
    limit: MEMBERSHIP_LIMIT,
  };
}

export function getStaffQuery(scope: ProjectScope): QueryDefinition<WithId<Staff>> {
  return defineQuery(getProjectCollection(scope, 'staff'), { parameters: ['all'], limit: STAFF_LIMIT });
}

export function getChannelsQuery(scope: ProjectScope): QueryDefinition<WithId<Channel>> {
  return defineQuery(getProjectCollection(scope, 'channels'), {
    parameters: ['all'],
    limit: LIMITS.storedChannelCount,
    build: (channels) => query(channels, orderBy('createdAt')),
  });
}
