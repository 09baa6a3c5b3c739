import type { Fulfillment, OrderItem } from '../orders/order';

/** What the model understood. A value that the customer did not name is 0, empty or `unknown`. */
export interface DraftRequest {
  items: { id: string; qty: number }[];
  date: string;
  time: string;
  fulfillment: Fulfillment | 'unknown';
}

export interface OrderDraftDetails {
  kind: 'orders';
  items: OrderItem[];
  /** ISO 8601. */
  dueAt: string | null;
  fulfillment: Fulfillment | null;
}

export interface DraftSlot {
  staffId: string;
  /** ISO 8601. */
  start: string;
}

export interface AppointmentDraftDetails {
  kind: 'appointments';
  service: string;
  durationMin: number;
  /** The free slots that are nearest to the request, nearest first. */
  slots: DraftSlot[];
}

/** A customer's request that no member has saved yet, at `conversations/{id}/recordDrafts/{kind}`. */
export type RecordDraft = (OrderDraftDetails | AppointmentDraftDetails) & {
  /** Changes with `request`. The conversation has a copy while the draft is open. */
  draftId: string;
  request: DraftRequest;
  /** The requested catalog items that are omitted because they are unavailable. */
  unavailableNames: string[];
  /** The `inboundSequence` range of the customer messages that the draft reflects. */
  firstSequence: number;
  lastSequence: number;
};
