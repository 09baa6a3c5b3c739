import type {
  CatalogItemFields,
  ChannelKind,
  DraftRequest,
  HandoverReason,
  MessageLocation,
  Order,
  OrderItem,
  OrderStatus,
  Project,
  RolePreset,
} from '@tafaddal/domain';
import type { ReplyPlan } from '@tafaddal/functions/src/features/auto-reply/reply-plan';
import type { TestUserId } from './test-logins';

/** One event of a conversation: a message, or an action of the staff. */
export type SampleStep =
  | { type: 'customer'; text: string; media?: 'photo' | 'voice'; location?: MessageLocation }
  | { type: 'answer'; choices: Partial<ReplyPlan> }
  | { type: 'handover'; reason: HandoverReason; draft?: DraftRequest }
  | { type: 'employee'; userId: TestUserId; text: string; linkTitle?: string }
  | { type: 'note'; userId: TestUserId; text: string }
  | { type: 'close' };

export interface SampleConversation {
  /** The customer's id. */
  id: string;
  kind: ChannelKind;
  name: string | null;
  phone?: string;
  note?: string;
  /** The age of the last step. */
  ageMin: number;
  steps: SampleStep[];
}

export interface SampleOrder extends Pick<Order, 'fulfillment' | 'address' | 'paidAmount'> {
  /** Hours from the start of the current hour. */
  dueInHours?: number;
  customerId: string;
  ageMin: number;
  status: OrderStatus;
  items: OrderItem[];
  notes?: string;
}

export interface SampleBusiness extends Pick<Project, 'name' | 'type' | 'timezone' | 'hours' | 'businessInfo'> {
  /** The key is the entry's id. */
  faq: Record<string, { question: string; answer: string }>;
  /** Texts by shortcut. */
  savedReplies: Record<string, string>;
  /** The key is the item's id. */
  catalog: Record<string, CatalogItemFields>;
  employees: { userId: TestUserId; preset: RolePreset; channelIds?: ChannelKind[] }[];
  channels: { kind: ChannelKind; name: string; assistantEnabled: boolean }[];
  conversations: SampleConversation[];
  /** Customers who have no conversation. */
  walkInCustomers: { id: string; name: string; phone: string; note?: string }[];
  conversationsPerDay: number;
}
