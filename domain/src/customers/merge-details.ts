import type { Customer } from './customer';

type MergedDetails = Pick<Customer, 'name' | 'phone' | 'note' | 'blocked'>;

/** `duplicate` fills what `kept` lacks. A customer has one number, so a second one is added to the note. */
export function mergeCustomerDetails(kept: MergedDetails, duplicate: MergedDetails): Required<MergedDetails> {
  const phone = kept.phone ?? duplicate.phone;
  const noteLines = new Set([kept.note, duplicate.note, duplicate.phone !== phone && duplicate.phone]);
  return {
    name: kept.name ?? duplicate.name,
    phone,
    note: [...noteLines].filter(Boolean).join('\n'),
    blocked: Boolean(kept.blocked || duplicate.blocked),
  };
}
