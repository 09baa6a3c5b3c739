import {
  addLocalDays,
  getLocalDate,
  getLocalInstant,
  parseTimeOfDay,
  type CatalogItem,
  type DraftRequest,
  type OrderDraftDetails,
  type WithId,
} from '@tafaddal/domain';

/** For a day without a time, the first of these that is still ahead. The card asks the member to check it. */
const DEFAULT_DUE_TIMES = ['12:00', '18:00', '23:59'];

/** A time without a day is its next occurrence. Null if neither was named, or if they have passed. */
function findDueAt({ date, time }: DraftRequest, timezone: string, now: Date): Date | null {
  if (!date && !time) return null;
  const today = getLocalDate(now, timezone);
  const dates = date ? [date] : [today, addLocalDays(today, 1)];
  const minutes = (time ? [time] : DEFAULT_DUE_TIMES).map(parseTimeOfDay);
  const candidates = dates.flatMap((day) => minutes.map((minute) => getLocalInstant(day, timezone, minute)));
  return candidates.find((candidate) => candidate > now) ?? null;
}

export function draftOrder(
  { project, now }: { project: { timezone: string }; now: Date },
  request: DraftRequest,
  catalogItems: WithId<CatalogItem>[],
): OrderDraftDetails {
  return {
    kind: 'orders',
    items: request.items.flatMap(({ id, qty }) => {
      const item = catalogItems.find((candidate) => candidate.id === id);
      if (!item) return [];
      const { name, price, unit, soldByWeight } = item;
      return { catalogItemId: id, name, qty: qty || 1, unitPrice: price, unit, soldByWeight };
    }),
    dueAt: findDueAt(request, project.timezone, now)?.toISOString() ?? null,
    fulfillment: request.fulfillment === 'unknown' ? null : request.fulfillment,
  };
}
