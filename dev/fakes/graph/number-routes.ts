import { Router } from 'express';
import * as z from 'zod';
import { authenticateRequest } from './authenticate';
import { GraphError, INVALID_PARAMETER } from './graph-error';
import type { GraphStore, MetaAccount } from './graph-store';

const MAX_REGISTRATION_ATTEMPT_COUNT = 10;

const productShape = { messaging_product: z.literal('whatsapp') };
const registrationSchema = z.object({ ...productShape, pin: z.string().regex(/^\d{6}$/) });
const syncSchema = z.object({ ...productShape, sync_type: z.enum(['smb_app_state_sync', 'history']) });

export type SyncType = z.infer<typeof syncSchema>['sync_type'];

/** A WhatsApp number's status, its registration, and the request for the Business app's data. */
export function createNumberRoutes(
  store: GraphStore,
  startSync: (account: MetaAccount, syncType: SyncType) => void,
): Router {
  return Router()
    .get('/:ownerId', (request, response, next) => {
      if (store.accounts.get(request.params.ownerId)?.kind !== 'whatsapp') return next();
      const {
        isUnregistered,
        isOnBusinessApp = false,
        lacksPaymentMethod,
      } = store.getAccountState(authenticateRequest(store, request));
      response.json({
        status: isUnregistered ? 'PENDING' : 'CONNECTED',
        platform_type: isUnregistered ? 'NOT_APPLICABLE' : 'CLOUD_API',
        is_on_biz_app: isOnBusinessApp,
        health_status: {
          entities: [{ entity_type: 'WABA', ...(lacksPaymentMethod && { errors: [{ error_code: 141006 }] }) }],
        },
      });
    })
    .post('/:ownerId/register', (request, response) => {
      const state = store.getAccountState(authenticateRequest(store, request));
      const { pin } = registrationSchema.parse(request.body);
      if (state.isOnBusinessApp) {
        throw new GraphError(INVALID_PARAMETER, 'Register endpoint is not available for SMB businesses');
      }
      state.registrationAttemptCount = (state.registrationAttemptCount ?? 0) + 1;
      if (state.registrationAttemptCount > MAX_REGISTRATION_ATTEMPT_COUNT) {
        throw new GraphError({ code: 133016 }, 'Too many registration attempts');
      }
      if ((state.pin ?? pin) !== pin) throw new GraphError({ code: 133005 }, 'Two-step verification PIN mismatch');
      Object.assign(state, { pin, isUnregistered: false });
      response.json({ success: true });
    })
    .post('/:ownerId/smb_app_data', (request, response) => {
      const account = authenticateRequest(store, request);
      const state = store.getAccountState(account);
      const { sync_type: syncType } = syncSchema.parse(request.body);
      if (!state.isOnBusinessApp || state.usedSyncTypes?.includes(syncType)) {
        throw new GraphError(INVALID_PARAMETER, `sync_type=${syncType} is not available for this number`);
      }
      state.usedSyncTypes = [...(state.usedSyncTypes ?? []), syncType];
      startSync(account, syncType);
      response.json({ success: true });
    });
}
