import { OperationError } from '@tafaddal/domain';
import { idSchema } from '@tafaddal/domain/schemas';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import { sendAttachment } from '@server/features/attachments/send-attachment';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getClientIp } from '@server/infrastructure/http/client-ip';
import { defineJsonEndpoint, requireBearerToken } from '@server/infrastructure/http/json-endpoint';
import { parseWithSchema } from '@server/infrastructure/operations/parse-input';
import { getChannelRouteRef, type ChannelKey } from '@server/shared/channel-routes';
import { sendChatPage, sendWidgetScript } from './send-pages';
import { authenticateVisitor, issueVisitorToken, type Visitor } from './visitor';
import { listVisitorMessages, requireVisitorFile } from './visitor-reads';
import { receiveVisitorMessage, receiveVisitorReceipt, saveVisitorDetails } from './visitor-writes';

async function readChannelKey({ db }: Dependencies, externalId: string): Promise<ChannelKey | null> {
  const route = await readDocument(getChannelRouteRef(db, { kind: 'webchat', externalId }));
  return route && { projectId: route.projectId, channelId: route.channelId };
}

async function routeRequest(dependencies: Dependencies, request: Request, response: Response): Promise<unknown> {
  const [externalId = '', resource = '', resourceId] = request.path.split('/').slice(1);
  const route = `${request.method === 'HEAD' ? 'GET' : request.method} /${resource}`;
  const channel = await readChannelKey(dependencies, externalId);
  if (route === 'GET /') return sendChatPage(dependencies, channel, response);
  if (!channel) throw new OperationError('not_found', `externalId=${externalId} is not a connected web chat`);
  const requireVisitor = (): Promise<Visitor> =>
    authenticateVisitor(dependencies, channel, requireBearerToken(request));

  switch (route) {
    case 'GET /widget.js':
      return sendWidgetScript(response);
    case 'POST /visitors':
      return response.json({
        token: await issueVisitorToken(dependencies, channel, getClientIp(request, dependencies.settings)),
      });
    case 'GET /messages':
      return response.json(await listVisitorMessages(dependencies, await requireVisitor(), request.query));
    case 'POST /messages':
      return response.json(await receiveVisitorMessage(dependencies, await requireVisitor(), request.body));
    case 'POST /receipts':
      await receiveVisitorReceipt(dependencies, await requireVisitor(), request.body);
      return response.sendStatus(204);
    case 'POST /details':
      await saveVisitorDetails(dependencies, await requireVisitor(), request.body);
      return response.sendStatus(204);
    case 'GET /files':
    case 'GET /photos':
      return sendAttachment(
        response,
        await requireVisitorFile(await requireVisitor(), parseWithSchema(idSchema, resourceId)),
      );
    default:
      throw new OperationError('not_found', `route=${route} does not exist`);
  }
}

export const webchatEndpoint = defineJsonEndpoint({
  name: 'webchat',
  handle: async (dependencies, request, response) => void (await routeRequest(dependencies, request, response)),
});
