import { OperationError, SAVED_REPLY_SCOPE, type ChannelKind, type SessionVersioned } from '@tafaddal/domain';
import { createLineSchema, idSchema } from '@tafaddal/domain/schemas';
import type { Transaction } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/v2/https';
import * as z from 'zod';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineJsonEndpoint, requireBearerToken } from '@server/infrastructure/http/json-endpoint';
import { assertCurrentSession, authorizeMember } from '@server/infrastructure/operations/authorize';
import { parseWithSchema } from '@server/infrastructure/operations/parse-input';
import { requireConversation } from '@server/shared/require-conversation';
import { getAttachmentStore, type AttachmentStore, type NewAttachment } from './attachment-store';
import { hasValidSignature, type AttachmentKey } from './attachment-urls';
import { inspectUpload } from './inspect-upload';
import { saveUpload } from './save-upload';
import { sendAttachment } from './send-attachment';

const pathSchema = z
  .tuple([idSchema, idSchema, idSchema])
  .transform(([projectId, conversationId, attachmentId]) => ({ projectId, conversationId, attachmentId }));

const uploadQuerySchema = z.object({
  fileName: createLineSchema(0, 255).optional(),
  /** The id of a saved reply's file, which is copied instead of the request's body. */
  copyOf: idSchema.optional(),
});

type MemberRequest = AttachmentKey & SessionVersioned & { userId: string; isUpload: boolean };

function parseAttachmentKey({ method, path }: Request): AttachmentKey {
  const { data: key } = pathSchema.safeParse(path.split('/').slice(1));
  if (key && ['GET', 'HEAD', 'PUT'].includes(method)) return key;
  throw new OperationError(
    'not_found',
    `method=${method} path=${path} is not GET or PUT /{projectId}/{conversationId}/{attachmentId}`,
  );
}

async function authenticateRequest(
  { auth }: Dependencies,
  request: Request,
  key: AttachmentKey,
): Promise<MemberRequest> {
  const { uid, sessionVersion } = await auth.verifyIdToken(requireBearerToken(request)).catch(() => {
    throw new OperationError('unauthenticated', 'Bearer token is not a valid ID token');
  });
  return { ...key, userId: uid, sessionVersion, isUpload: request.method === 'PUT' };
}

/** `channelKind` is null in `SAVED_REPLY_SCOPE`. */
async function authorizeRequest(
  { db }: Dependencies,
  { projectId, conversationId, userId, sessionVersion, isUpload }: MemberRequest,
  transaction?: Transaction,
): Promise<{ channelKind: ChannelKind | null }> {
  const isSavedReply = conversationId === SAVED_REPLY_SCOPE;
  const access = isSavedReply && isUpload ? 'settings' : 'inbox';
  const authorization = await authorizeMember(db, { projectId, userId, access }, transaction);
  assertCurrentSession({ sessionVersion }, authorization.caller);
  return isSavedReply ? { channelKind: null } : requireConversation({ ...authorization, transaction }, conversationId);
}

async function readUpload(
  store: AttachmentStore,
  request: Request,
): Promise<Pick<NewAttachment, 'bytes' | 'mime' | 'fileName'>> {
  const { fileName, copyOf } = parseWithSchema(uploadQuerySchema, request.query);
  if (copyOf) {
    const record = await store.requireRecord(copyOf, SAVED_REPLY_SCOPE);
    return { bytes: await store.readBytes(record), mime: record.mime, fileName: record.fileName };
  }
  const [mime = ''] = (request.get('Content-Type') ?? '').split(';');
  // The runtime sets no `rawBody` for an empty request.
  return { bytes: request.rawBody ?? Buffer.alloc(0), mime, fileName: fileName || null };
}

export const attachmentsEndpoint = defineJsonEndpoint({
  name: 'attachments',
  // A request may hold a 16 MB file in memory twice, which bounds the concurrency.
  options: { cors: true, memory: '1GiB', concurrency: 16 },
  async handle(dependencies, request, response) {
    const key = parseAttachmentKey(request);
    const { conversationId, attachmentId } = key;
    const projectRef = getDocumentRef(dependencies.db, PROJECTS, key.projectId);
    const store = getAttachmentStore(projectRef);
    const sendFile = async (): Promise<void> =>
      sendAttachment(response, await store.requireRecord(attachmentId, conversationId));
    if (request.method !== 'PUT' && hasValidSignature(dependencies, key, request.query)) return sendFile();

    const memberRequest = await authenticateRequest(dependencies, request, key);
    const { channelKind } = await authorizeRequest(dependencies, memberRequest);
    if (!memberRequest.isUpload) return sendFile();

    const file = await readUpload(store, request);
    const origin = {
      conversationId,
      attachmentId,
      uploadedBy: memberRequest.userId,
      createdAt: dependencies.clock.now(),
    };
    await saveUpload(projectRef, { ...file, ...(await inspectUpload(file, channelKind)), ...origin }, (transaction) =>
      authorizeRequest(dependencies, memberRequest, transaction),
    );
    response.status(204).end();
  },
});
