import type { Revisioned } from '../operations/revision';

export const CUSTOMER_ACCESS = ['inbox', 'orders', 'appointments'] as const;

export const CUSTOMER_NAME_MAX_LENGTH = 100;

export interface CustomerDetails {
  name: string | null;
  /** E.164. */
  phone: string | null;
}

export interface Customer extends CustomerDetails, Revisioned {
  projectId: string;
  channelIds: string[];
  /** A map, because a Firestore query can combine many equality filters but only one `array-contains`. */
  searchTokens: Record<string, true>;
  firstSeenAt: Date;
  /** The standing note, which only members see. */
  note?: string;
  blocked?: boolean;
  /** The ids of the deleted customers that were merged into this one. */
  mergedIds?: string[];
  /** Their numbers other than `phone`, which still identify this customer. */
  mergedPhones?: string[];
  remindersStopped?: boolean;
}
