import { HOUR_MS, NOTICE_LANGUAGE, SECOND_MS, type NoticeTemplate, type TemplateStatus } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import type { ChannelCredentials } from '../channel-adapter';
import type { GraphClient } from '../graph/graph-client';
import { ProviderError } from '../provider-error';
import { listEdge } from '../graph/list-edge';

/** By default Meta retries for 30 days, and so could deliver an outdated message, or a reminder at night. */
const TIME_TO_LIVE_MS = 2 * HOUR_MS;

const STATUSES = new Map<string, TemplateStatus>([
  ['APPROVED', 'approved'],
  ['PENDING', 'pending'],
  ['IN_APPEAL', 'pending'],
  ['REJECTED', 'rejected'],
]);

const statusSchema = z.object({ status: z.string().transform((status) => STATUSES.get(status) ?? 'paused') });
const listedTemplateSchema = statusSchema.extend({ name: z.string(), language: z.string() });

function createTemplateBody(name: string, { body, examples, buttons }: NoticeTemplate): object {
  return {
    name,
    language: NOTICE_LANGUAGE,
    category: 'UTILITY',
    message_send_ttl_seconds: TIME_TO_LIVE_MS / SECOND_MS,
    components: [
      { type: 'BODY', text: body, example: { body_text: [examples] } },
      ...(buttons ? [{ type: 'BUTTONS', buttons: buttons.map((text) => ({ type: 'QUICK_REPLY', text })) }] : []),
    ],
  };
}

export async function syncWhatsAppTemplates(
  graph: GraphClient,
  credentials: ChannelCredentials,
  templatesByName: Map<string, NoticeTemplate>,
): Promise<Map<string, TemplateStatus>> {
  const listedTemplates = await listEdge(graph, credentials, 'message_templates', listedTemplateSchema);
  const statusesByName = new Map(
    listedTemplates.filter(({ language }) => language === NOTICE_LANGUAGE).map(({ name, status }) => [name, status]),
  );
  const path = `${credentials.accountId}/message_templates`;

  async function createTemplate([name, template]: [string, NoticeTemplate]): Promise<void> {
    try {
      const body = createTemplateBody(name, template);
      const { status } = await graph.request(credentials, { path, body, responseSchema: statusSchema });
      statusesByName.set(name, status);
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      logger.warn('Template creation failed', { name, cause: error.message });
    }
  }

  await Promise.all([...templatesByName].filter(([name]) => !statusesByName.has(name)).map(createTemplate));
  return statusesByName;
}
