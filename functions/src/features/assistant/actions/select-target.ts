import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import type { StaffIntent } from '../intent/staff-intent';
import { selectCandidate, type RecordKind } from '../lookup/cards';
import type { ContextRecord } from '../lookup/read-context-records';
import { resolveFilter, type RecordFilter } from '../lookup/record-filter';
import type { ScanResult } from '../lookup/scan-records';
import { describeResult } from '../texts/describe-result';

type Target<Kind extends RecordKind> = NonNullable<ContextRecord[Kind]>;

export function hasTargetCondition(intent: StaffIntent): boolean {
  const { customerSpellings, staffSpellings, orderNumber, orderTiming, payment, channelKind, date, time, only } =
    intent;
  return [
    ...customerSpellings,
    ...staffSpellings,
    orderNumber,
    orderTiming,
    payment,
    channelKind,
    date,
    time,
    only,
  ].some((condition) => condition !== null);
}

/** The record that an action changes: the one that the request describes, else the card last shown, else the only match. */
export async function selectTarget<Kind extends RecordKind>(
  request: AssistantRequest,
  kind: Kind,
  findRecords: (filter: RecordFilter) => Promise<ScanResult<Target<Kind>>>,
): Promise<Target<Kind>> {
  const { intent, contextRecords } = request;
  let candidates = contextRecords.map((record) => record[kind]).filter((record): record is Target<Kind> => !!record);
  if (candidates.length === 0 || hasTargetCondition(intent)) {
    const filter = await resolveFilter(request);
    const { records, isPartial } = await findRecords(filter);
    if (records.length === 0) {
      throw new UnresolvedRequestError(describeResult(request, { kind, filter, count: 0, isPartial }));
    }
    candidates = intent.only ? records.slice(0, 1) : records;
  }
  return selectCandidate(request, candidates, ({ id }) => ({ kind, id }));
}
