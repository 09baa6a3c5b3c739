export interface Customer {
  projectId: string;
  name: string | null;
  /** E.164. */
  phone: string | null;
  channelIds: string[];
  searchTokens: string[];
  firstSeenAt: Date;
}
