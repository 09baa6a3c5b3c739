export interface CustomerDetails {
  name: string | null;
  /** E.164. */
  phone: string | null;
}

export interface Customer extends CustomerDetails {
  projectId: string;
  channelIds: string[];
  /** A map, because a Firestore query can combine many equality filters but only one `array-contains`. */
  searchTokens: Record<string, true>;
  firstSeenAt: Date;
}
