import { isSamePersonName, LIMITS, type Project, type Staff, type WithId } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { STAFF } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';

/** Leaves room for the number within the 60 characters of `displayNameSchema`. */
const MAX_NUMBERED_NAME_LENGTH = 56;

/** Returns `displayName`, followed by a number if another bookable staff member has that name. */
export async function findDistinctStaffName(
  transaction: Transaction,
  projectRef: Stored<Project>['ref'],
  { id, displayName }: WithId<Pick<Staff, 'displayName'>>,
): Promise<string> {
  const query = getCollection(projectRef, STAFF).where('bookable', '==', true);
  const staff = await readQuery(query.limit(LIMITS.memberCount + LIMITS.staffWithoutAccountCount), transaction);
  const isTaken = (name: string): boolean =>
    staff.some((other) => other.id !== id && isSamePersonName(other.displayName, name));
  let distinctName = displayName;
  for (let suffix = 2; isTaken(distinctName); suffix++) {
    distinctName = `${displayName.slice(0, MAX_NUMBERED_NAME_LENGTH)} ${suffix}`;
  }
  return distinctName;
}
