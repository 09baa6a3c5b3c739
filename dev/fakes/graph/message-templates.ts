import * as z from 'zod';
import { GraphError, INVALID_PARAMETER } from './graph-error';
import type { GraphStore, MetaTemplate, SentMessage } from './graph-store';

const PLACEHOLDER = /\{\{(\d+)\}\}/g;
const MAX_BODY_LENGTH = 1024;

/** Every account starts with these. */
const SAMPLE_TEMPLATES: MetaTemplate[] = [
  { name: 'follow_up', language: 'ar', status: 'APPROVED', text: 'مرحباً، نتابع معك استفسارك السابق. كيف نخدمك؟' },
  { name: 'order_ready', language: 'ar', status: 'APPROVED', text: 'مرحباً {{1}}، طلبك رقم {{2}} جاهز للاستلام.' },
  { name: 'appointment_reminder', language: 'ar', status: 'APPROVED', text: 'نذكّرك بموعدك يوم {{1}} الساعة {{2}}.' },
  { name: 'seasonal_offer', language: 'ar', status: 'PENDING', text: 'عرض الموسم: خصم {{1}} حتى نهاية الأسبوع.' },
];

const creationSchema = z.object({
  name: z.string().regex(/^[a-z0-9_]{1,512}$/),
  language: z.string().min(2),
  category: z.literal('UTILITY'),
  message_send_ttl_seconds: z.int().min(30).max(43_200).optional(),
  components: z.tuple([
    z.object({
      type: z.string().regex(/^body$/i),
      text: z.string().min(1).max(MAX_BODY_LENGTH),
      example: z.object({ body_text: z.tuple([z.array(z.string().min(1))]) }).optional(),
    }),
    z
      .object({
        type: z.string().regex(/^buttons$/i),
        buttons: z
          .array(z.object({ type: z.string().regex(/^quick_reply$/i), text: z.string().min(1).max(25) }))
          .max(10),
      })
      .optional(),
  ]),
});

const useSchema = z.object({
  name: z.string(),
  language: z.object({ code: z.string() }),
  components: z
    .array(
      z.discriminatedUnion('type', [
        z.object({
          type: z.literal('body'),
          parameters: z.array(z.object({ type: z.literal('text'), text: z.string().min(1) })),
        }),
        z.object({
          type: z.literal('button'),
          sub_type: z.literal('quick_reply'),
          index: z.coerce.number(),
          parameters: z.tuple([z.object({ type: z.literal('payload'), payload: z.string().min(1) })]),
        }),
      ]),
    )
    .default([]),
});

export function getTemplates(store: GraphStore, accountId: string): MetaTemplate[] {
  return [...SAMPLE_TEMPLATES, ...store.templates.filter((template) => template.accountId === accountId)];
}

export function listTemplates(store: GraphStore, accountId: string): object[] {
  return getTemplates(store, accountId).map(({ name, language, status, text, buttons }, index) => ({
    name,
    language,
    status,
    id: String(index + 1),
    category: 'UTILITY',
    parameter_format: 'POSITIONAL',
    components: [
      { type: 'BODY', text },
      ...(buttons
        ? [{ type: 'BUTTONS', buttons: buttons.map((label) => ({ type: 'QUICK_REPLY', text: label })) }]
        : []),
    ],
  }));
}

function assertValidBody(text: string, examples: string[] = []): void {
  const positions = [...new Set([...text.matchAll(PLACEHOLDER)].map((match) => Number(match[1])))];
  if (positions.some((position, index) => position !== index + 1) || examples.length !== positions.length) {
    throw new GraphError(INVALID_PARAMETER, 'Variables must be numbered from 1, and each needs an example');
  }
  if (/^\s*\{\{|\}\}[\s.]*$/.test(text)) {
    throw new GraphError({ code: 100, subcode: 2388299 }, 'Variables cannot be at the start or end of the template');
  }
  // Meta does not publish its ratio of words to variables.
  if ((text.match(/[\p{L}\p{M}]+/gu) ?? []).length <= 2 * positions.length) {
    throw new GraphError({ code: 100, subcode: 2388293 }, 'The template has too many variables for its length');
  }
}

/** The review ends at once, so the next listing shows the template as approved. */
export function createTemplate(store: GraphStore, accountId: string, request: unknown): object {
  const { name, language, category, components } = creationSchema.parse(request);
  const [{ text, example }, buttonComponent] = components;
  assertValidBody(text, example?.body_text[0]);
  const templates = getTemplates(store, accountId);
  if (templates.some((template) => template.name === name && template.language === language)) {
    throw new GraphError({ code: 100, subcode: 2388024 }, `name=${name} already has content in language=${language}`);
  }
  const buttons = buttonComponent?.buttons.map((button) => button.text);
  store.templates.push({ accountId, name, language, text, buttons, status: 'APPROVED' });
  return { id: String(templates.length + 1), status: 'PENDING', category };
}

export function renderTemplate(templates: MetaTemplate[], use: unknown): Pick<SentMessage, 'text' | 'buttons'> {
  const { name, language, components } = useSchema.parse(use);
  const template = templates.find((candidate) => candidate.name === name && candidate.language === language.code);
  if (template?.status === 'PAUSED') throw new GraphError({ code: 132015 }, `The template name=${name} is paused`);
  if (template?.status !== 'APPROVED') {
    throw new GraphError({ code: 132001 }, `No approved template has name=${name} and language=${language.code}`, 404);
  }
  const parameters = components.find((component) => component.type === 'body')?.parameters ?? [];
  const expectedCount = new Set(template.text.match(PLACEHOLDER)).size;
  if (parameters.length !== expectedCount) {
    throw new GraphError({ code: 132000 }, `Expected ${expectedCount} parameters, received ${parameters.length}`);
  }
  if (parameters.some((parameter) => /[\n\t]| {5}/.test(parameter.text))) {
    throw new GraphError({ code: 132018 }, 'A parameter has a newline, a tab or more than 4 consecutive spaces');
  }
  const text = template.text.replace(PLACEHOLDER, (_, position) => parameters[Number(position) - 1]?.text ?? '');
  if (text.length > MAX_BODY_LENGTH) throw new GraphError({ code: 132005 }, `The text has length=${text.length}`);
  const buttons = components
    .filter((component) => component.type === 'button')
    .map(({ index, parameters: [{ payload }] }) => {
      const label = template.buttons?.[index];
      if (!label) throw new GraphError({ code: 132018 }, `The template has no button at index=${index}`);
      return { text: label, payload };
    });
  return { text, buttons };
}
