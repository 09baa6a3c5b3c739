import { canReadAllCustomers, hasAccess, type Principal } from '../team/permissions';

export const RECORD_KINDS = ['orders', 'appointments', 'customers'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** Whether `member` may read every record of `kind`, which its figures and its export require. */
export function canReadRecords(member: Principal, kind: RecordKind): boolean {
  return kind === 'customers' ? canReadAllCustomers(member) : hasAccess(member, kind);
}
