import type { ChannelKind, InboxScope, OperationInput, OperationOutput, Permission } from '@tafaddal/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ConsoleActions } from '../console/console-actions';
import type { MetaCustomer } from '../fakes/graph/graph-store';
import type { CustomerContent } from '../fakes/graph/webhook-sender';
import type { StackClient } from '../stack-client';
import { createUser, type TestUser, type UserOptions } from './users';

export interface ProjectOptions extends Partial<OperationInput<'createProject'>> {
  /** An existing user, or the profile of a new one. */
  owner?: TestUser | UserOptions;
  aiConsent?: boolean;
  businessInfo?: string;
  faq?: { question: string; answer: string }[];
}

interface EmployeeOptions extends UserOptions {
  permissions: Permission[];
  inboxScope?: InboxScope;
  channelIds?: string[];
}

interface TestCustomer extends MetaCustomer {
  /** Resolves when the webhook has stored the message. */
  sendMessage(content: CustomerContent, sentAt?: Date): Promise<void>;
  markRead(): Promise<void>;
  listReplies(): Promise<string[]>;
}

interface TestChannel extends OperationOutput<'connectChannel'> {
  account: Awaited<ReturnType<ConsoleActions['createAccount']>> | undefined;
  createCustomer(overrides?: Partial<MetaCustomer>): Promise<TestCustomer>;
  /** Sends the first message of a new customer, and returns that customer. */
  startConversation(content: CustomerContent, overrides?: Partial<MetaCustomer>): Promise<TestCustomer>;
}

interface TestProject {
  projectId: string;
  owner: TestUser;
  /** The project's document, through the admin SDK. */
  ref: DocumentReference;
  connectChannel(kind: ChannelKind, options?: { assistantEnabled?: boolean }): Promise<TestChannel>;
  addEmployee(options: EmployeeOptions): Promise<TestUser>;
}

const DEFAULT_PROJECT = {
  name: 'حلويات الريحان',
  type: 'shop',
  timezone: 'Asia/Amman',
  hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '09:00', close: '17:00' })),
} as const;

async function createCustomer(
  stack: StackClient,
  accountId: string,
  overrides: Partial<MetaCustomer>,
): Promise<TestCustomer> {
  const customer = await stack.callConsole('createCustomer', accountId, overrides);
  return {
    ...customer,
    sendMessage: (content: CustomerContent, sentAt = new Date()) =>
      stack.callConsole('sendCustomerMessage', customer.id, content, sentAt.getTime()),
    markRead: () => stack.callConsole('markRead', customer.id),
    listReplies: async () => (await stack.callConsole('listSentMessages', customer.id)).map(({ text }) => text),
  };
}

/** Creates a project with its own owner through the real operations, so tests that run in parallel share no data. */
export async function createProject(stack: StackClient, options: ProjectOptions = {}): Promise<TestProject> {
  const { owner: ownerOption, aiConsent = false, businessInfo, faq = [], ...input } = options;
  const owner = ownerOption && 'userId' in ownerOption ? ownerOption : await createUser(stack, ownerOption);
  const { projectId } = await owner.call('createProject', { projectId: undefined, ...DEFAULT_PROJECT, ...input });
  owner.projectId = projectId;

  if (aiConsent) await owner.call('grantAiConsent', await owner.call('getAiDisclosure'));
  if (businessInfo) await owner.call('updateProject', { businessInfo });
  for (const entry of faq) await owner.call('saveFaqEntry', entry);

  return {
    projectId,
    owner,
    ref: stack.db.doc(`projects/${projectId}`),

    async connectChannel(kind: ChannelKind, { assistantEnabled = aiConsent } = {}) {
      const account = kind === 'webchat' ? undefined : await stack.callConsole('createAccount', kind);
      const setup = await owner.call('connectChannel', { projectId, kind, ...account });
      if (assistantEnabled) await owner.call('setChannelAssistant', { projectId, ...setup, enabled: true });
      const channel: TestChannel = {
        ...setup,
        account,
        createCustomer(overrides: Partial<MetaCustomer> = {}) {
          if (!account) throw new Error('A web chat visitor has no Meta identity; open chatUrl instead');
          return createCustomer(stack, account.externalId, overrides);
        },
        async startConversation(content: CustomerContent, overrides?: Partial<MetaCustomer>) {
          const customer = await channel.createCustomer(overrides);
          await customer.sendMessage(content);
          return customer;
        },
      };
      return channel;
    },

    async addEmployee({ permissions, inboxScope, channelIds, ...profile }: EmployeeOptions) {
      const employee = await createUser(stack, { displayName: 'يزن المصري', locale: owner.locale, ...profile });
      employee.projectId = projectId;
      await owner.call('inviteMember', {
        projectId,
        email: employee.email,
        permissions,
        inboxScope,
        ...(channelIds && { channelIds }),
      });
      await employee.call('acceptInvitation');
      return employee;
    },
  };
}
