import { MAX_CARD_COUNT, OPEN_ORDER_STATUSES, type AssistantAnswer } from '@tafaddal/domain';
import type { AssistantRequest } from './assistant-request';
import { createContactCard, type RecordKind } from './lookup/cards';
import { findAppointments } from './lookup/find-appointments';
import { findConversations } from './lookup/find-conversations';
import { listCandidateCustomers, selectCustomer } from './lookup/find-customer';
import { findOrders } from './lookup/find-orders';
import { resolveFilter, type RecordFilter } from './lookup/record-filter';
import type { ScanResult } from './lookup/scan-records';
import { describeResult } from './texts/describe-result';

async function listRecords(
  request: AssistantRequest,
  kind: RecordKind,
  findRecords: (filter: RecordFilter) => Promise<ScanResult<{ id: string }>>,
): Promise<AssistantAnswer> {
  const filter = await resolveFilter(request);
  const { records, isPartial } = await findRecords(filter);
  const cards = records.slice(0, request.intent.only ? 1 : MAX_CARD_COUNT).map(({ id }) => ({ kind, id }));
  return { text: describeResult(request, { kind, filter, count: records.length, isPartial }), cards };
}

export function listConversations(request: AssistantRequest): Promise<AssistantAnswer> {
  return listRecords(request, 'conversation', (filter) => findConversations(request, filter));
}

export function listOrders(request: AssistantRequest): Promise<AssistantAnswer> {
  // "Is order 1007 ready?" is answered by that order's card, whatever its status, payment and due time.
  const intent =
    request.intent.orderNumber === null
      ? request.intent
      : { ...request.intent, orderStatus: null, payment: null, orderTiming: null };
  const statuses = intent.orderStatus === 'open' ? OPEN_ORDER_STATUSES : intent.orderStatus && [intent.orderStatus];
  const orderRequest = { ...request, intent };
  return listRecords(orderRequest, 'order', (filter) => findOrders(orderRequest, filter, statuses ?? undefined));
}

export function listAppointments(request: AssistantRequest): Promise<AssistantAnswer> {
  const { appointmentStatus } = request.intent;
  return listRecords(request, 'appointment', (filter) => findAppointments(request, filter, appointmentStatus));
}

export async function findContact(request: AssistantRequest): Promise<AssistantAnswer> {
  const { contact, contactWithoutPhone, severalContacts } = request.texts;
  const customers = await listCandidateCustomers(request);
  const cards = customers.map(createContactCard);
  if (customers.length > 1) return { text: severalContacts, cards };
  return { text: selectCustomer(request, customers).phone ? contact : contactWithoutPhone, cards };
}
