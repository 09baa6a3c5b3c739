import { DAY_MS, LIMITS, OperationError, SENDABLE_PHOTO_MIME_TYPES, type SessionVersioned } from '@tafaddal/domain';
import { idSchema } from '@tafaddal/domain/schemas';
import type { Transaction } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/v2/https';
import * as z from 'zod';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { defineJsonEndpoint, requireBearerToken } from '@server/infrastructure/http/json-endpoint';
import {
  assertCurrentSession,
  authorizeMember,
  type ProjectAuthorization,
} from '@server/infrastructure/operations/authorize';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { requireConversation } from '@server/shared/require-conversation';
import { getAttachmentStore } from './attachment-store';
import { sendAttachment } from './send-attachment';
import { sniffMime } from './sniff-mime';
import { DELETE_ATTACHMENT } from './tasks';

const UNCLAIMED_LIFETIME_MS = DAY_MS;

const pathSchema = z
  .tuple([idSchema, idSchema, idSchema])
  .transform(([projectId, conversationId, attachmentId]) => ({ projectId, conversationId, attachmentId }));

type AttachmentRequest = z.output<typeof pathSchema> & SessionVersioned & { userId: string };

async function parseRequest({ auth }: Dependencies, request: Request): Promise<AttachmentRequest> {
  const { data: ids } = pathSchema.safeParse(request.path.split('/').slice(1));
  if (!ids || !['GET', 'HEAD', 'PUT'].includes(request.method)) {
    throw new OperationError(
      'not_found',
      `method=${request.method} path=${request.path} is not GET or PUT /{projectId}/{conversationId}/{attachmentId}`,
    );
  }
  const { uid, sessionVersion } = await auth.verifyIdToken(requireBearerToken(request)).catch(() => {
    throw new OperationError('unauthenticated', 'Bearer token is not a valid ID token');
  });
  return { ...ids, userId: uid, sessionVersion };
}

async function authorizeRequest(
  { db }: Dependencies,
  { projectId, conversationId, userId, sessionVersion }: AttachmentRequest,
  transaction?: Transaction,
): Promise<ProjectAuthorization> {
  const authorization = await authorizeMember(db, { projectId, userId, access: 'inbox' }, transaction);
  assertCurrentSession({ sessionVersion }, authorization.caller);
  await requireConversation({ ...authorization, transaction }, conversationId);
  return authorization;
}

async function sniffUploadMime(bytes: Buffer): Promise<string> {
  if (bytes.length > LIMITS.outgoingAttachmentBytes) {
    throw new OperationError(
      'attachment_too_large',
      `byteCount=${bytes.length} exceeds limit=${LIMITS.outgoingAttachmentBytes}`,
    );
  }
  const mime = await sniffMime(bytes);
  if (SENDABLE_PHOTO_MIME_TYPES.includes(mime)) return mime;
  throw new OperationError(
    'attachment_type_unsupported',
    `mime=${mime} is not one of ${SENDABLE_PHOTO_MIME_TYPES.join(', ')}`,
  );
}

export const attachmentsEndpoint = defineJsonEndpoint({
  name: 'attachments',
  // A request may hold a 16 MB file in memory twice, which bounds the concurrency.
  options: { cors: true, memory: '1GiB', concurrency: 16 },
  async handle(dependencies, request, response) {
    const attachmentRequest = await parseRequest(dependencies, request);
    const { conversationId, attachmentId, userId } = attachmentRequest;
    const { project } = await authorizeRequest(dependencies, attachmentRequest);
    const store = getAttachmentStore(project.ref);
    if (request.method !== 'PUT') {
      return sendAttachment(response, await store.requireRecord(attachmentId, conversationId));
    }

    // The runtime sets no `rawBody` for an empty request.
    const bytes = request.rawBody ?? Buffer.alloc(0);
    const mime = await sniffUploadMime(bytes);
    const now = dependencies.clock.now();
    const upload = { conversationId, messageId: null, uploadedBy: userId, mime, fileName: null, bytes, createdAt: now };
    await store.save(attachmentId, upload, async (transaction) => {
      await authorizeRequest(dependencies, attachmentRequest, transaction);
      const context = { transaction, project, now };
      enqueueTask(
        context,
        DELETE_ATTACHMENT,
        { attachmentId, unlessClaimed: true },
        { delayMs: UNCLAIMED_LIFETIME_MS },
      );
    });
    response.status(204).end();
  },
});
