import { SECOND_MS } from '@tafaddal/domain';
import * as z from 'zod';
import {
  createListSchema,
  createOptionalSchema,
  createTimestampSchema,
  externalIdSchema,
} from '../graph/webhook-fields';
import type { AccountUpdate } from '../inbound-event';

const REVOCATION = { error: 'access_revoked', isResolved: false } as const;

/** By `event` or, for `DISABLED_UPDATE`, by `waba_ban_state`. */
const EFFECTS = new Map<string, Pick<AccountUpdate, 'error' | 'isResolved'>>([
  ['PARTNER_REMOVED', REVOCATION],
  ['PARTNER_APP_UNINSTALLED', REVOCATION],
  ['ACCOUNT_OFFBOARDED', REVOCATION],
  ['ACCOUNT_DELETED', REVOCATION],
  ['ACCOUNT_RECONNECTED', { error: 'access_revoked', isResolved: true }],
  ['DISABLE', { error: 'account_restricted', isResolved: false }],
  ['REINSTATE', { error: 'account_restricted', isResolved: true }],
]);

const valueSchema = z.object({
  event: z.string(),
  waba_info: createOptionalSchema({ waba_id: externalIdSchema }),
  ban_info: createOptionalSchema({ waba_ban_state: z.string() }),
});

const entrySchema = z.object({
  id: externalIdSchema,
  time: createTimestampSchema(SECOND_MS),
  changes: createListSchema(z.object({ field: z.literal('account_update'), value: valueSchema })),
});

export function parseAccountUpdates(entry: unknown, receivedAt: Date): AccountUpdate[] {
  const { data } = entrySchema.safeParse(entry);
  if (!data) return [];
  return data.changes.flatMap(({ value }) => {
    const effect = EFFECTS.get(value.ban_info?.waba_ban_state ?? value.event);
    // With `waba_info`, the entry's id may be that of the partner's business.
    const accountId = value.waba_info?.waba_id ?? data.id;
    return effect ? { ...effect, accountId, occurredAt: data.time ?? receivedAt } : [];
  });
}
