import type { DeliveryState } from './message';

// WhatsApp may report one message as both failed and delivered.
const RECEIPT_ORDER: DeliveryState[] = ['sent', 'failed', 'delivered', 'seen'];

/** Whether a receipt changes `current`. The result of several receipts does not depend on their order. */
export function canApplyReceipt(current: DeliveryState, reported: DeliveryState): boolean {
  return current !== 'queued' && RECEIPT_ORDER.indexOf(reported) > RECEIPT_ORDER.indexOf(current);
}
