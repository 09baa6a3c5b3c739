import * as z from 'zod';
import { defineOperation } from '../operations/definition';

const endpointSchema = z.url().max(2048);

export const alertsOperations = {
  /** `publicKey` is null if the deployment has no VAPID keys. */
  getPushPublicKey: defineOperation('user', {}).withOutput<{ publicKey: string | null }>(),
  savePushSubscription: defineOperation('user', {
    endpoint: endpointSchema,
    // Unpadded base64url of a 65-byte P-256 point and of a 16-byte secret.
    keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
  }),
  // A device calls it after its session has ended. The unguessable `endpoint` is the credential.
  deletePushSubscription: defineOperation('public', { endpoint: endpointSchema }),
  sendTestNotification: defineOperation('user', {}),
};
