import { addLocalDays, getLocalInstant, type CustomerMatch } from '@tafaddal/domain';
import type { AssistantRequest } from '../assistant-request';
import { identifyCustomer, readContextCustomer } from './find-customer';
import { findStaff } from './find-staff';

interface Period {
  start: Date;
  /** Exclusive. */
  end: Date;
}

/** The conditions that several kinds of record share. Null means no condition. */
export interface RecordFilter {
  customer: CustomerMatch | null;
  staffId: string | null;
  staffName: string | null;
  period: Period | null;
}

async function resolveCustomer(request: AssistantRequest): Promise<CustomerMatch | null> {
  const { customerSpellings, refersToCard, cardPosition, orderNumber } = request.intent;
  if (customerSpellings[0]) return identifyCustomer(request);
  return (refersToCard || cardPosition !== null) && orderNumber === null ? readContextCustomer(request) : null;
}

function getPeriod({ intent: { date, endDate }, project: { timezone } }: AssistantRequest): Period | null {
  if (!date) return null;
  return { start: getLocalInstant(date, timezone), end: getLocalInstant(addLocalDays(endDate ?? date, 1), timezone) };
}

export async function resolveFilter(request: AssistantRequest): Promise<RecordFilter> {
  const { intent, caller } = request;
  const customer = await resolveCustomer(request);
  const staff = await findStaff(request, intent.staffSpellings, 'active');
  return {
    customer,
    staffId: staff?.id ?? (intent.isOwn ? caller.userId : null),
    staffName: staff?.displayName ?? null,
    period: getPeriod(request),
  };
}

export function isInPeriod(instant: Date, period: Period | null): boolean {
  return !period || (instant >= period.start && instant < period.end);
}
