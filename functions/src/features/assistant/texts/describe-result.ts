import { isolateText, MAX_CARD_COUNT } from '@tafaddal/domain';
import type { AssistantRequest } from '../assistant-request';
import type { RecordKind } from '../lookup/cards';
import type { RecordFilter } from '../lookup/record-filter';

interface SearchResult {
  kind: RecordKind;
  filter: RecordFilter;
  count: number;
  isPartial: boolean;
}

type Phrase = string | false | null | undefined;

function describeStatus({ intent, texts: { conditions } }: AssistantRequest): Phrase {
  const { conversationStatus, orderStatus, appointmentStatus } = intent;
  if (intent.intent === 'list_orders') return orderStatus && conditions.orderStatus[orderStatus];
  if (intent.intent === 'list_appointments') {
    return appointmentStatus && conditions.appointmentStatus[appointmentStatus];
  }
  return conversationStatus && conditions.conversationStatus[conversationStatus];
}

function describePeople({ intent, texts: { conditions } }: AssistantRequest, filter: RecordFilter): Phrase[] {
  const name = filter.customer?.name ?? filter.customer?.phone;
  return [
    name && conditions.getCustomer(isolateText(name)),
    filter.staffId && (filter.staffName ? conditions.getStaff(isolateText(filter.staffName)) : conditions.own),
  ];
}

function describePeriod({ intent, texts: { conditions, languageTag } }: AssistantRequest, kind: RecordKind): Phrase {
  const { date, endDate, only } = intent;
  if (!date) return kind === 'appointment' && !only && conditions.fromToday;
  const formatDay = (day: string): string =>
    new Date(day).toLocaleDateString(languageTag, { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' });
  const getDay = kind === 'order' && intent.orderTiming !== 'placed' ? conditions.getDueDay : conditions.getDay;
  return endDate && endDate !== date
    ? conditions.getDayRange(formatDay(date), formatDay(endDate))
    : getDay(formatDay(date));
}

function describeTime({ intent: { time }, texts: { conditions, languageTag } }: AssistantRequest): Phrase {
  const options = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12', timeZone: 'UTC' } as const;
  return time && conditions.getTime(new Date(`2000-01-01T${time}Z`).toLocaleTimeString(languageTag, options));
}

function joinPhrases(phrases: Phrase[]): string {
  return phrases.filter(Boolean).join(' ');
}

/** Names every condition that was applied, so that the member notices a request that the model misread. */
export function describeResult(request: AssistantRequest, { kind, filter, count, isPartial }: SearchResult): string {
  const { intent, texts } = request;
  const { only, channelKind, orderNumber, orderTiming, payment } = intent;
  const found = only
    ? texts.getOnly(kind, kind === 'conversation' ? 'latest' : only)
    : texts.getFound(kind, count, isPartial);
  const sentence = joinPhrases([
    count === 0 ? texts.getNotFound(kind) : found,
    describeStatus(request),
    kind === 'conversation' && channelKind && texts.conditions.channelKind[channelKind],
    kind === 'order' && orderNumber !== null && texts.conditions.getOrderNumber(orderNumber),
    kind === 'order' && payment && texts.conditions.payment[payment],
    ...describePeople(request, kind === 'order' ? { ...filter, staffId: null } : filter),
    kind === 'order' && orderTiming && texts.conditions.orderTiming[orderTiming],
    describePeriod(request, kind),
    kind !== 'conversation' && describeTime(request),
  ]);
  if (only && count > 0) return `${sentence}.`;
  return joinPhrases([
    `${sentence}.`,
    count > MAX_CARD_COUNT && texts.getShownCount(MAX_CARD_COUNT),
    isPartial && texts.partialSearch,
  ]);
}
