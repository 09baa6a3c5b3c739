import type { MetaChannelKind } from '@tafaddal/domain';
import { randomBytes, randomInt } from 'node:crypto';
import type { CustomerContent } from './webhook-sender';

/** Has the fields of the `connectChannel` input. */
export interface MetaAccount {
  kind: MetaChannelKind;
  externalId: string;
  businessAccountId?: string;
  /** The token also reaches another Messaging account on this number, which a send uses by default. */
  hasOtherMessagingAccount?: boolean;
  accessToken: string;
  appSecret: string;
}

/** How an account differs from one that works. */
export interface AccountState {
  name?: string;
  /** A new WhatsApp number, which sends nothing until it is registered. */
  isUnregistered?: boolean;
  /** The two-step verification PIN that a registration must repeat. */
  pin?: string;
  registrationAttemptCount?: number;
  isOnBusinessApp?: boolean;
  declinesHistory?: boolean;
  /** The `sync_type` values that were requested since the last login. */
  usedSyncTypes?: string[];
  lacksPaymentMethod?: boolean;
  /** A Page token without `pages_read_engagement`. */
  lacksPageRead?: boolean;
  hasHumanAgentApproval?: boolean;
}

/** What a person shared in the login dialog. */
export interface LoginGrant {
  userId: string;
  accountIds: string[];
}

export interface MetaCustomer {
  /** The business-scoped user id on WhatsApp; the Page- or account-scoped id elsewhere. */
  id: string;
  accountId: string;
  name: string | null;
  /** E.164. Null on Messenger and Instagram, and for a WhatsApp user who has only a username. */
  phone: string | null;
  /** Epoch milliseconds. Null if the fake has seen no message, in which case the reply window counts as open. */
  lastMessageAt: number | null;
}

export interface MediaFile {
  mime: string;
  bytes: Buffer;
}

export interface MetaTemplate {
  name: string;
  language: string;
  status: 'APPROVED' | 'PENDING' | 'REJECTED' | 'PAUSED';
  text: string;
  buttons?: string[];
}

export interface CustomerMessage {
  customerId: string;
  messageId: string;
  content: CustomerContent;
  /** Epoch milliseconds. */
  sentAt: number;
}

export interface SentMessage {
  id: string;
  kind: MetaChannelKind;
  accountId: string;
  customerId: string;
  /** The phone number or id to which the request was addressed. */
  recipient: string;
  /** `text`, `template` or the attachment type. */
  type: string;
  /** The text, the caption or the rendered template. */
  text: string;
  mediaId: string | null;
  /** A template's quick replies. */
  buttons?: { text: string; payload: string }[];
  /** `biz_opaque_callback_data` on WhatsApp; `message.metadata` on Messenger. */
  callbackData: string | undefined;
  /** Epoch milliseconds. */
  sentAt: number;
  isRead: boolean;
  body: unknown;
}

// Ids of 17 digits exceed 2^53, so code that converts one to a number fails here as it would in production.
export function createNumericId(): string {
  return `${randomInt(1e8, 1e9)}${randomInt(1e7, 1e8)}`;
}

export function createMessageId(kind: MetaChannelKind): string {
  return `${kind === 'whatsapp' ? 'wamid.' : 'm_'}${randomBytes(32).toString('base64')}`;
}

/** The collections of a `GraphStore`. */
export type GraphState = Partial<Omit<GraphStore, 'getTime'>>;

export class GraphStore {
  readonly accounts = new Map<string, MetaAccount>();
  readonly accountIdsByToken = new Map<string, string>();
  readonly accountStates = new Map<string, AccountState>();
  readonly grantsByCode = new Map<string, LoginGrant & { redirectUri: string; issuedAt: number }>();
  readonly grantsByToken = new Map<string, LoginGrant>();
  readonly customers = new Map<string, MetaCustomer>();
  readonly media = new Map<string, MediaFile & { accountId: string }>();
  readonly templates: (MetaTemplate & { accountId: string })[] = [];
  readonly sentMessages: SentMessage[] = [];
  /** What the business marked as read: a message id on WhatsApp, and a customer id elsewhere. */
  readonly markedReadIds: string[] = [];
  /** What was written in the dev console. */
  readonly customerMessages: CustomerMessage[] = [];

  constructor(
    readonly getTime: () => number,
    state?: GraphState,
  ) {
    Object.assign(this, state);
  }

  getState(): GraphState {
    const { getTime: _getTime, ...state }: GraphStore = this;
    return state;
  }

  createAccount(kind: MetaChannelKind, overrides: Partial<MetaAccount> = {}, state?: AccountState): MetaAccount {
    const externalId = overrides.externalId ?? createNumericId();
    const account: MetaAccount = {
      kind,
      externalId,
      ...(kind === 'whatsapp' && { businessAccountId: overrides.businessAccountId ?? createNumericId() }),
      accessToken: this.issueToken(externalId, overrides.accessToken),
      appSecret: overrides.appSecret ?? randomBytes(16).toString('hex'),
    };
    this.accounts.set(externalId, account);
    Object.assign(this.getAccountState(account), state);
    return account;
  }

  getAccount(accountId: string): MetaAccount {
    const account = this.accounts.get(accountId);
    if (!account) throw new Error(`The fake Graph API has no account with accountId=${accountId}`);
    return account;
  }

  /** Mutable. */
  getAccountState({ externalId }: Pick<MetaAccount, 'externalId'>): AccountState {
    const state = this.accountStates.get(externalId) ?? {};
    this.accountStates.set(externalId, state);
    return state;
  }

  issueToken(accountId: string, accessToken = `EAA${randomBytes(16).toString('hex')}`): string {
    this.accountIdsByToken.set(accessToken, accountId);
    return accessToken;
  }

  /** Applies to every template that was created through the API. */
  setTemplateStatus(accountId: string, status: MetaTemplate['status']): void {
    for (const template of this.templates) if (template.accountId === accountId) template.status = status;
  }

  expireTokens(accountId: string): void {
    for (const [accessToken, ownerId] of this.accountIdsByToken) {
      if (ownerId === accountId) this.accountIdsByToken.delete(accessToken);
    }
  }

  createCustomer({ kind, externalId }: MetaAccount, overrides: Partial<MetaCustomer> = {}): MetaCustomer {
    const customer: MetaCustomer = {
      id: kind === 'whatsapp' ? `JO.${createNumericId()}` : createNumericId(),
      accountId: externalId,
      name: 'سلمى الخطيب',
      phone: kind === 'whatsapp' ? `+96279${randomInt(1e6, 1e7)}` : null,
      lastMessageAt: null,
      ...overrides,
    };
    this.customers.set(customer.id, customer);
    return customer;
  }

  getCustomer(customerId: string): MetaCustomer {
    const customer = this.customers.get(customerId);
    if (!customer) throw new Error(`The fake Graph API has no customer with customerId=${customerId}`);
    return customer;
  }

  /** Creates an unknown recipient, because tests also post webhook bodies that the fake did not build. */
  resolveRecipient(account: MetaAccount, address: { id: string } | { phone: string }): MetaCustomer {
    const customer =
      'id' in address
        ? this.customers.get(address.id)
        : [...this.customers.values()].find(
            ({ accountId, phone }) => accountId === account.externalId && phone === address.phone,
          );
    return customer ?? this.createCustomer(account, { name: null, phone: null, ...address });
  }

  addMedia(accountId: string, file: MediaFile, mediaId = createNumericId()): string {
    this.media.set(mediaId, { ...file, accountId });
    return mediaId;
  }
}
