import {
  CUSTOMER_NAME_MAX_LENGTH,
  normalizeLine,
  truncateText,
  type CustomerDetails,
  type Project,
} from '@tafaddal/domain';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { updateCustomerDetails } from './write-customer';

/** What a provider or a visitor reports only fills empty fields, so it never overwrites what staff saved. */
export function mergeReportedDetails(
  stored: CustomerDetails | null,
  reported: Partial<CustomerDetails>,
): CustomerDetails {
  return {
    name: stored?.name ?? (truncateText(normalizeLine(reported.name ?? ''), CUSTOMER_NAME_MAX_LENGTH) || null),
    phone: stored?.phone ?? reported.phone ?? null,
  };
}

/**
 * Runs its own transaction, and returns the resulting details, or null if the customer does not exist. `reported.phone`
 * gets no identity, so it never merges two customers.
 */
export function fillCustomerDetails(
  { db, clock, projectRef }: Pick<Dependencies, 'db' | 'clock'> & { projectRef: DocumentRef<Project> },
  customerId: string,
  reported: Partial<CustomerDetails>,
): Promise<CustomerDetails | null> {
  return db.runTransaction(async (transaction) => {
    const customerRef = getDocumentRef(projectRef, CUSTOMERS, customerId);
    const [project, customer] = await readDocuments([projectRef, customerRef], transaction);
    if (!project || !customer) return null;
    const context = { transaction, project, now: clock.now() };
    const details = mergeReportedDetails(customer, reported);
    updateCustomerDetails(context, customer, details);
    return details;
  });
}
