import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ALL_CHANNELS, ALL_CONVERSATIONS, INBOX, NOBODY, USERS, WHOLE_INBOX } from '../support/principals';
import { PATH_MATRIX } from './path-matrix';
import { DOCUMENTS, type RulesCase } from './rules-environment';

const METHODS = {
  get: (reference) => getDocFromServer(reference),
  list: (reference) => getDocsFromServer(reference.parent),
  // The principal's own id is the likeliest to be allowed, as in `users` and `members`.
  create: ({ parent, path }, userId) =>
    setDoc(doc(parent, `${parent.path}/${userId}` in DOCUMENTS ? 'new' : userId), DOCUMENTS[path]),
  update: (reference) => updateDoc(reference, { displayName: 'Changed' }),
  delete: (reference) => deleteDoc(reference),
};

const PATH_CASES: RulesCase[] = PATH_MATRIX.flatMap((row) =>
  Object.entries(METHODS).map(([method, sendRequest]) => ({
    name: `${method} ${row.path}`,
    allowed: row[method] ?? NOBODY,
    send: ({ firestore, userId }) => sendRequest(doc(firestore, row.path), userId),
  })),
);

const PROFILE_UPDATES = [
  [{ displayName: 'ن'.repeat(60), locale: 'en', lastProjectId: 'shop' }, USERS],
  [{ lastProjectId: null, notificationSettings: { waitAlerts: false, waitAlertEmails: false } }, USERS],
  [{ notificationSettings: { handovers: false, assignments: true, messages: false, failedReplies: true } }, USERS],
  [{ email: 'someone-else@example.com' }, NOBODY],
  [{ deletionScheduledAt: new Date(0) }, NOBODY],
  [{ sessionVersion: 2 }, NOBODY],
  [{ role: 'owner' }, NOBODY],
  [{ displayName: 'ن'.repeat(61) }, NOBODY],
  [{ displayName: deleteField() }, NOBODY],
  [{ locale: 'fr' }, NOBODY],
  [{ lastProjectId: 'shop/members/owner' }, NOBODY],
  [{ 'notificationSettings.other': true }, NOBODY],
  [{ 'notificationSettings.waitAlerts': 'yes' }, NOBODY],
  [{ 'notificationSettings.waitAlertEmails': 1 }, NOBODY],
];

const PROFILE_CASES: RulesCase[] = PROFILE_UPDATES.map(([changes, allowed]) => ({
  name: `update own users document with ${JSON.stringify(changes)}`,
  allowed,
  send: ({ firestore, userId }) => updateDoc(doc(firestore, 'users', userId), changes),
}));

const SERVER_FIELD_CASES: RulesCase[] = [
  ['projects/shop/members/{userId}', { role: 'owner' }],
  ['projects/shop/members/{userId}', { permissions: ['team'] }],
  ['projects/shop/members/{userId}', { inboxScope: 'all' }],
  ['projects/shop/members/{userId}', { channelIds: null }],
  ['projects/shop/members/{userId}', { aiConsentAt: new Date(0) }],
  ['projects/shop', { ownerId: 'all' }],
  ['projects/shop', { aiConsentAt: new Date(0) }],
  ['projects/shop', { limits: { members: 1000 } }],
].map(([path, changes]) => ({
  name: `update ${path} with ${JSON.stringify(changes)}`,
  allowed: NOBODY,
  send: ({ firestore, userId }) => updateDoc(doc(firestore, path.replace('{userId}', userId)), changes),
}));

const queryConversations = (firestore, ...filters) =>
  query(collection(firestore, 'projects/shop/conversations'), ...filters);
const listMembers = (firestore, filter) => getDocsFromServer(query(collectionGroup(firestore, 'members'), filter));

const QUERY_CASES: RulesCase[] = [
  {
    name: 'get own members document, present or not',
    allowed: USERS,
    send: ({ firestore, userId }) => getDocFromServer(doc(firestore, 'projects/shop/members', userId)),
  },
  {
    name: 'list own members documents across projects',
    allowed: USERS,
    send: ({ firestore, userId }) => listMembers(firestore, where('userId', '==', userId)),
  },
  {
    name: 'list the members documents of onlyInbox across projects',
    allowed: ['onlyInbox'],
    send: ({ firestore }) => listMembers(firestore, where('userId', '==', 'onlyInbox')),
  },
  {
    name: 'list members documents without a user across projects',
    allowed: NOBODY,
    send: ({ firestore }) => listMembers(firestore, where('userId', '==', null)),
  },
  {
    name: 'list members documents by address across projects',
    allowed: NOBODY,
    send: ({ firestore }) => listMembers(firestore, where('invitedEmail', '==', 'invited@example.com')),
  },
  ...['conversations', 'messages', 'customers'].map((name) => ({
    name: `list ${name} across projects`,
    allowed: NOBODY,
    send: ({ firestore }) => getDocsFromServer(collectionGroup(firestore, name)),
  })),
  {
    name: 'list the conversations of scopedInbox',
    allowed: [...ALL_CONVERSATIONS, 'scopedInbox'],
    send: ({ firestore }) => getDocsFromServer(queryConversations(firestore, where('assigneeId', '==', 'scopedInbox'))),
  },
  {
    name: 'count waiting conversations',
    allowed: ALL_CHANNELS,
    send: ({ firestore }) => getCountFromServer(queryConversations(firestore, where('status', '==', 'waiting'))),
  },
  ...[
    { channelIds: ['channel'], status: 'waiting', allowed: INBOX },
    { channelIds: ['channel'], status: 'bot', allowed: WHOLE_INBOX },
    { channelIds: ['channel', 'otherChannel'], status: 'waiting', allowed: ALL_CHANNELS },
  ].map(({ channelIds, status, allowed }) => ({
    name: `count ${status} conversations of ${channelIds.join(' and ')}`,
    allowed,
    send: ({ firestore }) =>
      getCountFromServer(
        queryConversations(firestore, where('channelId', 'in', channelIds), where('status', '==', status)),
      ),
  })),
  {
    name: 'count waiting and bot conversations',
    allowed: ALL_CONVERSATIONS,
    send: ({ firestore }) =>
      getCountFromServer(queryConversations(firestore, where('status', 'in', ['waiting', 'bot']))),
  },
];

export const RULES_CASES = [...PATH_CASES, ...PROFILE_CASES, ...SERVER_FIELD_CASES, ...QUERY_CASES];
