import { SECOND_MS } from '@tafaddal/domain';
import { createHmac } from 'node:crypto';
import * as z from 'zod';
import { isSameSecret } from '@server/infrastructure/hash';
import { createTimestampSchema, externalIdSchema } from './webhook-fields';

const payloadSchema = z.object({ user_id: externalIdSchema, issued_at: createTimestampSchema(SECOND_MS) });

/** `signedRequest` is `signature.payload`, both base64url. Returns null unless `appSecret` verifies it. */
export function parseSignedRequest(signedRequest: string, appSecret: string): z.infer<typeof payloadSchema> | null {
  const [signature = '', payload = ''] = signedRequest.split('.');
  const expectedSignature = createHmac('sha256', appSecret).update(payload).digest('hex');
  if (!isSameSecret(Buffer.from(signature, 'base64url').toString('hex'), expectedSignature)) return null;
  return payloadSchema.safeParse(JSON.parse(Buffer.from(payload, 'base64url').toString())).data ?? null;
}
