import type { AppointmentSlot } from '../appointments/appointment';
import { SLOT_WARNINGS, type SlotWarning } from '../appointments/slot-rules';
import type { ChannelKind } from '../channels/channel';
import type { CustomerLink } from '../customers/customer-link';
import { MINUTE_MS } from '../durations';
import type { OrderStatus } from '../orders/order';
import type { Permission } from '../team/member';

export const ACTION_PERMISSIONS = {
  update_order: 'orders',
  create_appointment: 'appointments',
  move_appointment: 'appointments',
  cancel_appointment: 'appointments',
  send_message: 'inbox',
} as const satisfies Record<string, Permission>;

export const ACTION_LIFETIME_MS = 10 * MINUTE_MS;

/** The refusals of `confirmAction` that end an action. After any other error it can be confirmed again. */
export const ACTION_FAILURE_REASONS = [
  'action_expired',
  'action_record_changed',
  'appointment_overlap',
  'outside_business_hours',
  'staff_not_bookable',
  'staff_unavailable',
  ...SLOT_WARNINGS,
  'reply_window_closed',
] as const;

export type AssistantActionKind = keyof typeof ACTION_PERMISSIONS;

/** Confirmation and execution are one transaction, so there is no state between `proposed` and `done`. */
export type AssistantActionState = 'proposed' | 'cancelled' | 'done' | 'failed';

export type ActionCustomer = Omit<CustomerLink, 'conversationId'>;

/** `start` is an ISO string, because the app converts only top-level timestamps. */
export type ActionSlot = Omit<AppointmentSlot, 'start'> & { start: string };

export function serializeSlot({ staffId, start, durationMin }: AppointmentSlot): ActionSlot {
  return { staffId, start: start.toISOString(), durationMin };
}

export function deserializeSlot(slot: ActionSlot): AppointmentSlot {
  return { ...slot, start: new Date(slot.start) };
}

export interface ProposedSlot {
  after: ActionSlot;
  /** Shown on the card, so confirming the action accepts them. */
  warnings?: SlotWarning[];
}

interface ActionPayloads {
  update_order: { orderNumber: number; before: OrderStatus; after: OrderStatus };
  create_appointment: ProposedSlot & { service: string };
  move_appointment: ProposedSlot & { service: string; before: ActionSlot; familyMember?: string };
  cancel_appointment: { service: string; before: ActionSlot; familyMember?: string };
  send_message: { channelKind: ChannelKind; text: string };
}

/** `recordId` identifies the order, appointment or conversation that the action writes. */
export type ActionProposal = {
  [Kind in AssistantActionKind]: { kind: Kind; payload: ActionPayloads[Kind] & ActionCustomer & { recordId: string } };
}[AssistantActionKind];

export type AssistantAction = ActionProposal & {
  userId: string;
  projectId: string;
  /** The record's `revision` (for a conversation, a hash) when the action was proposed; null if it did not exist. */
  recordVersion: number | string | null;
  state: AssistantActionState;
  failureReason: (typeof ACTION_FAILURE_REASONS)[number] | null;
  createdAt: Date;
  expiresAt: Date;
  /** The field of the collection's TTL policy. An action's card is still shown after `expiresAt`. */
  retainUntil: Date;
};
