import type { ChannelError } from '@tafaddal/domain';
import * as z from 'zod';
import type { ChannelAdapter, ChannelCredentials, RegistrationResult } from '../channel-adapter';
import type { GraphClient } from '../graph/graph-client';
import { createListSchema, createOptionalSchema, labelSchema } from '../graph/webhook-fields';
import { catchRefusal, type ProviderError } from '../provider-error';

const PAYMENT_METHOD_ERROR_CODE = 141006;

const REGISTRATION_REFUSALS = new Map<number | undefined, RegistrationResult>([
  [133005, 'pin_incorrect'],
  [133008, 'registration_limited'],
  [133016, 'registration_limited'],
]);

const healthEntitySchema = z.object({ errors: createListSchema(z.object({ error_code: z.number() })) });

const numberSchema = z.object({
  status: labelSchema,
  platform_type: labelSchema,
  is_on_biz_app: z.boolean().catch(false),
  health_status: createOptionalSchema({ entities: createListSchema(healthEntitySchema) }),
});

function getNumberError(phoneNumber: z.infer<typeof numberSchema>): ChannelError | null {
  const { status, platform_type: platformType } = phoneNumber;
  if (status === 'BANNED') return 'account_restricted';
  if (status === 'DELETED') return 'access_revoked';
  // Registering such a number would remove it from the WhatsApp Business app.
  if (phoneNumber.is_on_biz_app) return status === 'DISCONNECTED' ? 'access_revoked' : null;
  const isRegistered = platformType === 'CLOUD_API' && status !== 'PENDING' && status !== 'DISCONNECTED';
  return isRegistered ? null : 'number_not_registered';
}

export function createWhatsAppNumberMethods(
  graph: GraphClient,
): Pick<ChannelAdapter, 'readHealth' | 'registerNumber' | 'requestHistory'> {
  /** Resolves with Meta's refusal, or null. */
  function postToNumber(credentials: ChannelCredentials, edge: string, fields: object): Promise<ProviderError | null> {
    const body = { messaging_product: 'whatsapp', ...fields };
    return graph
      .request(credentials, { path: `${credentials.externalId}/${edge}`, body, responseSchema: z.unknown() })
      .then(() => null, catchRefusal);
  }

  return {
    async readHealth(credentials) {
      const phoneNumber = await graph.request(credentials, {
        path: credentials.externalId,
        query: { fields: Object.keys(numberSchema.shape).join(',') },
        responseSchema: numberSchema,
      });
      const errors = phoneNumber.health_status?.entities.flatMap((entity) => entity.errors) ?? [];
      return {
        error: getNumberError(phoneNumber),
        lacksPaymentMethod: errors.some((error) => error.error_code === PAYMENT_METHOD_ERROR_CODE),
        isOnBusinessApp: phoneNumber.is_on_biz_app,
      };
    },

    async registerNumber(credentials, pin) {
      const refusal = await postToNumber(credentials, 'register', { pin });
      return refusal ? (REGISTRATION_REFUSALS.get(refusal.providerCode) ?? 'registration_refused') : 'registered';
    },

    async requestHistory(credentials) {
      // Each request works once, so a retry must continue after the refusal of the first.
      await postToNumber(credentials, 'smb_app_data', { sync_type: 'smb_app_state_sync' });
      return (await postToNumber(credentials, 'smb_app_data', { sync_type: 'history' })) === null;
    },
  };
}
