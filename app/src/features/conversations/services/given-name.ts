const GIVEN_NAME = /^(?:(?:عبد|[أا]بو|[أا]م|\S+\.)\s+)*\S+/;

/** The first word of `name`, with any title or first part of a compound name before it. */
export function getGivenName(name: string): string {
  return GIVEN_NAME.exec(name)?.[0] ?? name;
}
