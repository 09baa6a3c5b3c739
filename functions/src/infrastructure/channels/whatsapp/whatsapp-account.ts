import { NOTICE_TEMPLATE_PREFIX, type MessageTemplate } from '@tafaddal/domain';
import * as z from 'zod';
import type { ChannelCredentials } from '../channel-adapter';
import type { GraphClient } from '../graph/graph-client';
import { listEdge } from '../graph/list-edge';
import { externalIdSchema, labelSchema } from '../graph/webhook-fields';
import { ProviderError } from '../provider-error';

const POSITIONAL_PLACEHOLDER = /\{\{\d+\}\}/g;

const templateSchema = z.object({
  name: z.string(),
  language: z.string(),
  status: z.literal('APPROVED'),
  components: z.array(z.looseObject({ type: z.string(), format: z.string().optional(), text: z.string().optional() })),
});

export async function connectWhatsAppNumber(
  graph: GraphClient,
  credentials: ChannelCredentials,
): Promise<{ accountName: string | null }> {
  const { externalId, accountId } = credentials;
  const phoneNumberSchema = z.object({ id: externalIdSchema, verified_name: labelSchema });
  const phoneNumbers = await listEdge(graph, credentials, 'phone_numbers', phoneNumberSchema);
  const phoneNumber = phoneNumbers.find(({ id }) => id === externalId);
  if (!phoneNumber) {
    throw new ProviderError('rejected', `businessAccountId=${accountId} has no number with externalId=${externalId}`);
  }
  await graph.request(credentials, { path: `${accountId}/subscribed_apps`, body: {}, responseSchema: z.unknown() });
  return { accountName: phoneNumber.verified_name || null };
}

/** Other components, such as a copy-code button or a carousel, can need parameters without having a placeholder. */
const staticComponentSchema = z.union([
  z.object({ type: z.enum(['HEADER', 'FOOTER']), format: z.literal('TEXT').optional() }),
  z.object({
    type: z.literal('BUTTONS'),
    buttons: z.array(z.object({ type: z.enum(['QUICK_REPLY', 'URL', 'PHONE_NUMBER']) })),
  }),
]);

/** Omits a template that needs anything but positional body parameters, such as a header image. */
function toMessageTemplate({ name, language, components }: z.infer<typeof templateSchema>): MessageTemplate | null {
  const body = components.find(({ type }) => type === 'BODY')?.text;
  const needsOtherParameters = components.some(
    (component) =>
      component.type !== 'BODY' &&
      (!staticComponentSchema.safeParse(component).success || JSON.stringify(component).includes('{{')),
  );
  if (!body || needsOtherParameters || body.replace(POSITIONAL_PLACEHOLDER, '').includes('{{')) return null;
  return { name, language, body, parameterCount: new Set(body.match(POSITIONAL_PLACEHOLDER)).size };
}

export async function listWhatsAppTemplates(
  graph: GraphClient,
  credentials: ChannelCredentials,
): Promise<MessageTemplate[]> {
  const templates = await listEdge(graph, credentials, 'message_templates', templateSchema);
  return templates
    .filter(({ name }) => !name.startsWith(NOTICE_TEMPLATE_PREFIX))
    .flatMap((template) => toMessageTemplate(template) ?? []);
}
