import { LIMITS, matchesCustomerQuery, rankNameMatch, type Staff } from '@tafaddal/domain';
import { STAFF } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';

type StaffFlag = 'active' | 'bookable';

export function listStaff({ project }: AssistantRequest, flag: StaffFlag): Promise<Stored<Staff>[]> {
  const query = getCollection(project.ref, STAFF).where(flag, '==', true);
  return readQuery(query.limit(LIMITS.memberCount + LIMITS.staffWithoutAccountCount));
}

/** Returns null if `spellings` is empty, and asks again unless exactly one staff member matches. */
export async function findStaff(
  request: AssistantRequest,
  spellings: string[],
  flag: StaffFlag,
): Promise<Stored<Staff> | null> {
  const [typedName] = spellings;
  if (typedName === undefined) return null;
  const { getUnknownStaff, askStaffChoice } = request.texts;
  const matches = (await listStaff(request, flag)).filter(({ displayName }) =>
    spellings.some((spelling) => matchesCustomerQuery({ name: displayName, phone: null }, spelling)),
  );
  const exactMatches = matches.filter(({ displayName }) =>
    spellings.some((spelling) => rankNameMatch(displayName, spelling) === 'exact'),
  );
  const [match] = [matches, exactMatches].find(({ length }) => length === 1) ?? [];
  if (match) return match;
  const names = matches.map(({ displayName }) => displayName);
  throw new UnresolvedRequestError(names.length > 0 ? askStaffChoice(names) : getUnknownStaff(typedName), {
    followUp: 'detail',
  });
}
