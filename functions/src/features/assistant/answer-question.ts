import { MAX_CARD_COUNT, type AssistantAnswer } from '@tafaddal/domain';
import type { AssistantRequest } from './assistant-request';
import { createContactCard, type RecordKind } from './lookup/cards';
import { findAppointments } from './lookup/find-appointments';
import { findConversations } from './lookup/find-conversations';
import { findOrders, OPEN_STATUSES } from './lookup/find-orders';
import { requireCustomers, resolveFilter, type RecordFilter } from './lookup/record-filter';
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
  const { intent } = request;
  // "Is order 1007 ready?" is answered by that order's card, whatever its status.
  const orderStatus = intent.orderNumber === null ? intent.orderStatus : null;
  const statuses = orderStatus === 'open' ? OPEN_STATUSES : orderStatus && [orderStatus];
  return listRecords({ ...request, intent: { ...intent, orderStatus } }, 'order', (filter) =>
    findOrders(request, filter, statuses),
  );
}

export function listAppointments(request: AssistantRequest): Promise<AssistantAnswer> {
  const { appointmentStatus } = request.intent;
  return listRecords(request, 'appointment', (filter) => findAppointments(request, filter, appointmentStatus));
}

export async function findContact(request: AssistantRequest): Promise<AssistantAnswer> {
  const customers = await requireCustomers(request);
  const { contact, contactWithoutPhone, severalContacts, getShownCount } = request.texts;
  const cards = customers.slice(0, MAX_CARD_COUNT).map(createContactCard);
  if (customers.length > cards.length) return { text: `${severalContacts} ${getShownCount(cards.length)}`, cards };
  if (customers.length > 1) return { text: severalContacts, cards };
  return { text: customers[0]?.phone ? contact : contactWithoutPhone, cards };
}
