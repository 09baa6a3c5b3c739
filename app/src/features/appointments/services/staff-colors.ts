import { STAFF_COLOR_NAMES, type Staff, type StaffColorName, type WithId } from '@tafaddal/domain';

export function findLeastUsedColor(colorNames: Iterable<StaffColorName>): StaffColorName {
  const usedNames = [...colorNames];
  const countUses = (name: StaffColorName): number => usedNames.filter((usedName) => usedName === name).length;
  return STAFF_COLOR_NAMES.reduce((leastUsed, name) => (countUses(name) < countUses(leastUsed) ? name : leastUsed));
}

/** Colours by staff id. Bookable staff without a stored `color` get the least used ones, in the order of their ids. */
export function assignStaffColors(staff: WithId<Pick<Staff, 'bookable' | 'color'>>[]): Map<string, StaffColorName> {
  const colorNames = new Map(staff.flatMap(({ id, color }) => (color ? [[id, color] as const] : [])));
  const unassignedIds = staff.filter(({ bookable, color }) => bookable && !color).map(({ id }) => id);
  for (const id of unassignedIds.sort()) colorNames.set(id, findLeastUsedColor(colorNames.values()));
  return colorNames;
}
