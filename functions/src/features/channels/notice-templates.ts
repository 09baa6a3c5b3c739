import {
  listNoticeKinds,
  NOTICE_TEMPLATE_PREFIX,
  NOTICE_TEMPLATES,
  type Channel,
  type NoticeKind,
  type OperationOutput,
  type ProjectType,
} from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { ProviderError } from '@server/infrastructure/channels/provider-error';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { Stored } from '@server/infrastructure/firestore/read';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { readProviderConnection, type ProviderConnection } from '@server/shared/channel-routes';
import { assertChannelConnected, requireChannel } from './require-channel';
import { throwOperationError } from './throw-operation-error';

/** No status is stored, because the provider can pause a template, and the business delete it, at any time. */
export async function syncTemplates(
  connection: ProviderConnection | null,
  projectType: ProjectType,
): Promise<OperationOutput<'syncNoticeTemplates'>['templates']> {
  if (!connection?.adapter.syncTemplates) return [];
  const kinds = listNoticeKinds(projectType);
  const templatesByName = new Map(kinds.map((kind) => [NOTICE_TEMPLATE_PREFIX + kind, NOTICE_TEMPLATES[kind]]));
  const statusesByName = await connection.adapter.syncTemplates(connection.credentials, templatesByName);
  return kinds.map((kind) => ({ kind, status: statusesByName.get(NOTICE_TEMPLATE_PREFIX + kind) ?? 'missing' }));
}

export async function isTemplateApproved(
  dependencies: Dependencies,
  channel: Stored<Channel>,
  noticeKind: NoticeKind,
): Promise<boolean> {
  const connection = await readProviderConnection(dependencies, channel);
  const templates = await syncTemplates(connection, NOTICE_TEMPLATES[noticeKind].projectType);
  return templates.some(({ kind, status }) => kind === noticeKind && status === 'approved');
}

/** For a caller that continues without templates, because the next use of one repeats the request. */
export function logTemplateError(error: unknown): false {
  if (!(error instanceof ProviderError)) throw error;
  logger.warn('Template synchronization failed', { cause: error.message });
  return false;
}

export const syncNoticeTemplates = defineProcedure('syncNoticeTemplates', async (context) => {
  const channel = await requireChannel(context, context.input.channelId);
  assertChannelConnected(channel);
  const connection = await readProviderConnection(context, channel);
  return { templates: await syncTemplates(connection, context.project.type).catch(throwOperationError) };
});
