import { addLocalDays, getLocalInstant, type CustomerMatch } from '@tafaddal/domain';
import { readCustomerConversations, requireCustomer } from '@server/features/customers/require-customer';
import { findCustomers } from '@server/features/customers/search-customers';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import { findStaff } from './find-staff';

const MAX_SPELLING_COUNT = 4;
const MAX_SPELLING_LENGTH = 100;
/** Below the limit of `findCustomers`, so that a filter never holds a truncated search result. */
const MAX_FILTER_CUSTOMER_COUNT = 20;

interface Period {
  start: Date;
  /** Exclusive. */
  end: Date;
}

/** The conditions that several kinds of record share. Null means no condition. */
export interface RecordFilter {
  customers: CustomerMatch[] | null;
  staffId: string | null;
  staffName: string | null;
  period: Period | null;
}

async function findNamedCustomers(request: AssistantRequest, typedName: string): Promise<CustomerMatch[]> {
  const spellings = request.intent.customerSpellings.slice(0, MAX_SPELLING_COUNT);
  const results = await Promise.all(
    spellings.map((spelling) => findCustomers(request, spelling.slice(0, MAX_SPELLING_LENGTH))),
  );
  const customers = [...new Map(results.flat().map((customer) => [customer.id, customer])).values()];
  if (customers.length === 0) {
    throw new UnresolvedRequestError(request.texts.getUnknownCustomer(typedName, request.project.type));
  }
  if (customers.length > MAX_FILTER_CUSTOMER_COUNT) {
    throw new UnresolvedRequestError(request.texts.askFullName, { followUp: 'detail' });
  }
  return customers;
}

async function readContextCustomer(request: AssistantRequest): Promise<CustomerMatch[] | null> {
  const [id, ...otherIds] = new Set(request.contextRecords.map(({ customerId }) => customerId));
  if (id === undefined || otherIds.length > 0) return null;
  const [{ name, phone }, conversations] = await Promise.all([
    requireCustomer(request, id),
    readCustomerConversations(request, [id]),
  ]);
  return [{ id, name, phone, conversationIds: conversations.map((conversation) => conversation.id) }];
}

/** The customers that the request names, else the one on the cards last shown. Asks if there is neither. */
export async function requireCustomers(request: AssistantRequest): Promise<CustomerMatch[]> {
  const [typedName] = request.intent.customerSpellings;
  const customers = await (typedName ? findNamedCustomers(request, typedName) : readContextCustomer(request));
  if (!customers) throw new UnresolvedRequestError(request.texts.askCustomer, { followUp: 'detail' });
  return customers;
}

async function resolveCustomers(request: AssistantRequest): Promise<CustomerMatch[] | null> {
  const { customerSpellings, refersToCard, cardPosition, orderNumber } = request.intent;
  if (customerSpellings[0]) return findNamedCustomers(request, customerSpellings[0]);
  return (refersToCard || cardPosition !== null) && orderNumber === null ? readContextCustomer(request) : null;
}

function getPeriod({ intent: { date, endDate }, project: { timezone } }: AssistantRequest): Period | null {
  if (!date) return null;
  return { start: getLocalInstant(date, timezone), end: getLocalInstant(addLocalDays(endDate ?? date, 1), timezone) };
}

export async function resolveFilter(request: AssistantRequest): Promise<RecordFilter> {
  const { intent, caller } = request;
  const customers = await resolveCustomers(request);
  const staff = await findStaff(request, intent.staffSpellings, 'active');
  return {
    customers,
    staffId: staff?.id ?? (intent.isOwn ? caller.userId : null),
    staffName: staff?.displayName ?? null,
    period: getPeriod(request),
  };
}

export function getCustomerIds({ customers }: RecordFilter): string[] | undefined {
  return customers?.map(({ id }) => id);
}

export function isInPeriod(instant: Date, period: Period | null): boolean {
  return !period || (instant >= period.start && instant < period.end);
}
