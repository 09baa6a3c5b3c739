/**
 * Held by a user, by each of their member documents, and as a claim by their ID tokens. `signOutEverywhere` increments
 * the stored ones. A counter separates two sessions of the same second, which the token's `auth_time` cannot.
 */
export interface SessionVersioned {
  sessionVersion?: number;
}

export function getSessionVersion({ sessionVersion = 0 }: SessionVersioned): number {
  return sessionVersion;
}
