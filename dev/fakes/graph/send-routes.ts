import { DAY_MS } from '@tafaddal/domain';
import { Router } from 'express';
import * as z from 'zod';
import { authenticateRequest, createUnknownObjectError } from './authenticate';
import { GraphError } from './graph-error';
import { createMessageId, type GraphStore, type MediaFile, type MetaAccount, type SentMessage } from './graph-store';
import { assertMediaAccepted, findWhatsAppMediaError } from './media-rules';
import { getTemplates } from './message-templates';
import { parseReadRequest, parseSendRequest } from './parse-send-request';
import { applyFault, applyRefusal, type ScriptedGraphResponse } from './scripted-response';

const WHATSAPP_WINDOW_CLOSED_CODE = 131047;
const WINDOW_CLOSED_ERRORS = { messenger: { code: 10, subcode: 2018278 }, instagram: { code: 10, subcode: 2534022 } };

const humanAgentSchema = z.object({ messaging_type: z.literal('MESSAGE_TAG'), tag: z.literal('HUMAN_AGENT') });

interface SendRouteOptions {
  store: GraphStore;
  takeResponse(message: SentMessage): Promise<ScriptedGraphResponse | undefined>;
  /** Delivers the webhooks that follow an accepted send. */
  reportOutcome(message: SentMessage, failedStatusCode: number | undefined): Promise<void>;
}

async function fetchMedia(url: string): Promise<MediaFile> {
  const response = await fetch(url, { redirect: 'manual' });
  if (!response.ok) throw new GraphError({ code: 100, subcode: 2018008 }, 'Failed to fetch the file from the url');
  return { mime: response.headers.get('content-type') ?? '', bytes: Buffer.from(await response.arrayBuffer()) };
}

async function createMessage(store: GraphStore, account: MetaAccount, body: unknown): Promise<SentMessage> {
  const { address, mediaUrl, ...content } = parseSendRequest(
    account.kind,
    body,
    getTemplates(store, account.externalId),
  );
  if (mediaUrl) content.mediaId = store.addMedia(account.externalId, await fetchMedia(mediaUrl));
  if (content.mediaId) {
    const file = store.media.get(content.mediaId);
    if (!file) throw createUnknownObjectError(content.mediaId);
    assertMediaAccepted(account.kind, file, content.type);
  }
  return {
    ...content,
    id: createMessageId(account.kind),
    kind: account.kind,
    accountId: account.externalId,
    customerId: store.resolveRecipient(account, address).id,
    sentAt: store.getTime(),
    isRead: false,
    body,
  };
}

function assertMessagingAccount(account: MetaAccount, { type }: SentMessage, accountId: string | undefined): void {
  if (accountId && accountId !== account.businessAccountId) throw createUnknownObjectError(accountId);
  if (!accountId && account.hasOtherMessagingAccount && type === 'template') {
    throw new GraphError({ code: 132001 }, 'The default Messaging account has no such template', 404);
  }
}

/** Messenger and Instagram refuse a late send. WhatsApp accepts it and then reports the returned error code. */
function checkReplyWindow(store: GraphStore, message: SentMessage): number | undefined {
  const { kind, type, accountId, customerId, sentAt, body } = message;
  const isHumanAgent = humanAgentSchema.safeParse(body).success;
  if (isHumanAgent && !store.getAccountState({ externalId: accountId }).hasHumanAgentApproval) {
    const errorCode = kind === 'instagram' ? { code: 10 } : { code: 100, subcode: 2018276 };
    throw new GraphError(errorCode, "To use 'Human Agent', the app must be reviewed and approved");
  }
  const windowMs = isHumanAgent ? 7 * DAY_MS : DAY_MS;
  const { lastMessageAt } = store.getCustomer(customerId);
  if (type === 'template' || lastMessageAt === null || sentAt - lastMessageAt < windowMs) return undefined;
  if (kind === 'whatsapp') return WHATSAPP_WINDOW_CLOSED_CODE;
  throw new GraphError(WINDOW_CLOSED_ERRORS[kind], 'This message is sent outside of the allowed window');
}

function checkMediaContent(store: GraphStore, { kind, mediaId }: SentMessage): number | undefined {
  const file = kind === 'whatsapp' && mediaId ? store.media.get(mediaId) : undefined;
  return file && findWhatsAppMediaError(file);
}

export function createSendRoutes({ store, takeResponse, reportOutcome }: SendRouteOptions): Router {
  return Router().post('/:ownerId/messages', async (request, response) => {
    const account = authenticateRequest(store, request);
    if (store.getAccountState(account).isUnregistered) throw new GraphError({ code: 133010 }, 'Account not registered');
    const readId = parseReadRequest(account.kind, request.body);
    if (readId) {
      store.markedReadIds.push(readId);
      return void response.json(account.kind === 'whatsapp' ? { success: true } : { recipient_id: readId });
    }
    const message = await createMessage(store, account, request.body);
    assertMessagingAccount(account, message, request.body.messaging_account_id);
    const scripted = (await takeResponse(message)) ?? {};
    if (!scripted.isDelivered && applyRefusal(scripted, response)) return;
    const failedStatusCode =
      scripted.failedStatusCode ?? checkReplyWindow(store, message) ?? checkMediaContent(store, message);
    if (!failedStatusCode) store.sentMessages.push(message);

    const webhooksDelivered = reportOutcome(message, failedStatusCode);
    if (scripted.webhooksFirst) await webhooksDelivered;
    if (applyRefusal(scripted, response) || applyFault(scripted, response)) return;
    response.json(
      account.kind === 'whatsapp'
        ? { messaging_product: 'whatsapp', contacts: [{ input: message.recipient }], messages: [{ id: message.id }] }
        : { recipient_id: message.recipient, message_id: message.id },
    );
  });
}
