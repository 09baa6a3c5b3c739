import express, { type Request, Router } from 'express';
import { createHash } from 'node:crypto';
import { authenticateRequest } from './authenticate';
import { GraphError, INVALID_PARAMETER } from './graph-error';
import type { GraphStore } from './graph-store';
import { assertMediaAccepted } from './media-rules';

export function createMediaRoutes(store: GraphStore, getMediaUrl: (mediaId: string) => string): Router {
  const readMultipartBody = express.raw({ type: 'multipart/form-data', limit: '100mb' });

  async function storeUpload(request: Request, fieldName: string): Promise<string> {
    const { kind, externalId } = authenticateRequest(store, request);
    if (kind === 'instagram') throw new GraphError(INVALID_PARAMETER, 'Instagram Login has no file upload');
    const headers = { 'content-type': request.get('content-type') ?? '' };
    const form = request.is('multipart') ? await new Response(request.body, { headers }).formData() : undefined;
    const file = form?.get(fieldName);
    if (!(file instanceof Blob)) throw new GraphError(INVALID_PARAMETER, `Multipart field ${fieldName} is required`);
    const media = { mime: file.type, bytes: Buffer.from(await file.arrayBuffer()) };
    assertMediaAccepted(kind, media);
    return store.addMedia(externalId, media);
  }

  return Router()
    .post('/:ownerId/media', readMultipartBody, async (request, response) => {
      response.json({ id: await storeUpload(request, 'file') });
    })
    .post('/:ownerId/message_attachments', readMultipartBody, async (request, response) => {
      response.json({ attachment_id: await storeUpload(request, 'filedata') });
    })
    .get('/files/:mediaId', (request, response) => {
      const file = store.media.get(request.params.mediaId);
      if (!file) return void response.sendStatus(404);
      if (store.getAccount(file.accountId).kind === 'whatsapp') authenticateRequest(store, request);
      if (/^(undici|node)$/.test(request.get('user-agent') ?? 'node')) return void response.send('<h1>Error</h1>');
      response.type(file.mime).send(file.bytes);
    })
    .get('/:mediaId', (request, response, next) => {
      const { mediaId } = request.params;
      const file = store.media.get(mediaId);
      if (file?.accountId !== authenticateRequest(store, request).externalId) return next();
      const sha256 = createHash('sha256').update(file.bytes).digest('hex');
      response.json({
        id: mediaId,
        url: getMediaUrl(mediaId),
        sha256,
        mime_type: file.mime,
        file_size: file.bytes.length,
      });
    });
}
