import { INITIAL_CONVERSATION_STATE, type Conversation, type Grant, type OperationName } from '@tafaddal/domain';
import { createUser } from '@tafaddal/functions/src/features/auth/users';
import { createConverter } from '@tafaddal/functions/src/infrastructure/firestore/converter';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server';

export const PROJECT_INPUT = {
  name: 'متجر الياسمين',
  type: 'shop',
  timezone: 'Asia/Riyadh',
  hours: [0, 1, 2, 3, 4].map((day) => ({ day, open: '09:00', close: '17:00' })),
};

export type TestProject = Awaited<ReturnType<typeof createTestProject>>;

export async function createTestUser(server: TestServer, overrides: { email?: string; displayName?: string } = {}) {
  const id = randomUUID();
  const profile = { email: `${id}@example.com`, displayName: 'سلمى', locale: 'ar', ...overrides } as const;
  const user = createUser(profile, server.clock.now());
  await server.db.doc(`users/${id}`).create(user);
  return {
    id,
    email: user.email,
    call: <Name extends OperationName>(name: Name, input = {}) => server.call(name, input, { userId: id }),
  };
}

/** Paths are relative to the project. */
export function createProjectReader(server: TestServer, projectId: string) {
  const ref = server.db.doc(`projects/${projectId}`);
  const toDocument = (snapshot) => (snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : undefined);
  return {
    readDocument: async (path = '') =>
      toDocument(await server.db.doc(`${ref.path}/${path}`).withConverter(createConverter()).get()),
    listDocuments: async (path: string) =>
      (await ref.collection(path).withConverter(createConverter()).get()).docs.map(toDocument),
  };
}

/** Creates an owner and their project. A member's `call` adds `projectId`. */
export async function createTestProject(server: TestServer, overrides = {}) {
  const ownerUser = await createTestUser(server);
  const { projectId } = await ownerUser.call('createProject', { ...PROJECT_INPUT, ...overrides });
  const ref = server.db.doc(`projects/${projectId}`);
  const bindUser = (user: typeof ownerUser) => ({
    ...user,
    call: <Name extends OperationName>(name: Name, input = {}) => user.call(name, { projectId, ...input }),
  });

  return {
    id: projectId,
    ref,
    owner: bindUser(ownerUser),
    bindUser,
    ...createProjectReader(server, projectId),

    /** Writes an active employee, without an invitation. */
    async insertMember({ permissions = [], inboxScope = 'all', channelIds }: Partial<Grant> = {}) {
      const user = await createTestUser(server, { displayName: 'ليلى' });
      const member = {
        projectId,
        userId: user.id,
        role: 'employee',
        status: 'active',
        permissions,
        inboxScope,
        ...(channelIds && { channelIds }),
        invitedEmail: user.email,
        invitedBy: ownerUser.id,
        expiresAt: null,
        aiConsentAt: null,
        aiDisclosureId: null,
        createdAt: server.clock.now(),
      };
      const staff = { displayName: 'ليلى', hasAccount: true, active: true, bookable: false };
      await server.db
        .batch()
        .create(ref.collection('members').doc(user.id), member)
        .create(ref.collection('staff').doc(user.id), { ...staff, assignable: permissions.includes('inbox') })
        .commit();
      return bindUser(user);
    },

    /** Writes a conversation that has no channel, customer or messages behind it, and returns its id. */
    async insertConversation(fields: Partial<Conversation> = {}) {
      const conversation: Conversation = {
        ...INITIAL_CONVERSATION_STATE,
        projectId,
        channelId: 'channel',
        channelKind: 'whatsapp',
        customerId: 'customer',
        customerName: 'نورة',
        customerPhone: null,
        customerExternalId: randomUUID(),
        lastMessageId: 'message',
        lastMessageAt: server.clock.now(),
        lastPreview: 'مرحبا',
        lastContentType: 'text',
        lastSender: 'customer',
        lastSenderUserId: null,
        isLastMessageFailed: false,
        lastCustomerMessageAt: server.clock.now(),
        ...fields,
      };
      return (await ref.collection('conversations').add(conversation)).id;
    },
  };
}
