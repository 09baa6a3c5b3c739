import { hoursSchema } from '@tafaddal/domain/schemas';
import { createKnowledge } from '@tafaddal/functions/src/features/auto-reply/knowledge';
import { planReply } from '@tafaddal/functions/src/features/auto-reply/plan-reply';
import { createAiClient, type AiClient } from '@tafaddal/functions/src/infrastructure/ai/ai-client';
import { redactPrompt } from '@tafaddal/functions/src/infrastructure/ai/ai-prompt';
import { aiSettingsSchema, isLoopbackUrl } from '@tafaddal/functions/src/infrastructure/settings';
import * as z from 'zod';
import { FAKE_AI_HEADER } from '../fakes/ai/ai-service';
import { readJsonFile, readRows } from './dataset';
import { formatRate, printTable } from './metrics';

type Environment = Record<string, string | undefined>;

/** The labels name no passages or hours, so a plan that chooses only those cannot be judged. */
const VERDICTS = ['right', 'irrelevant', 'fromBusinessInfo', 'handedOver', 'requestFailed'] as const;
type Verdict = (typeof VERDICTS)[number];

const querySchema = z.object({
  business: z.string().regex(/^[\w-]+$/),
  text: z.string(),
  dialect: z.string(),
  expectedFaqId: z.string().nullable(),
  expectedCatalogItemId: z.string().optional(),
});

const businessSchema = z.object({
  name: z.string(),
  timezone: z.string(),
  hours: hoursSchema,
  businessInfo: z.string(),
  faqEntries: z.array(z.object({ id: z.string(), question: z.string(), answer: z.string() })),
  catalogItems: z
    .array(
      z.object({
        id: z.string(),
        name: z.string(),
        price: z.number(),
        unit: z.string().default(''),
        soldByWeight: z.boolean().default(false),
      }),
    )
    .default([]),
});

async function createModelClient(environment: Environment): Promise<AiClient> {
  const { data: settings, error } = aiSettingsSchema.safeParse(environment);
  if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
  if (isLoopbackUrl(new URL(settings.AI_BASE_URL))) {
    const response = await fetch(settings.AI_BASE_URL, { method: 'HEAD' }).catch(() => null);
    if (!response) throw new Error(`AI_BASE_URL=${settings.AI_BASE_URL} is not reachable`);
    if (response.headers.has(FAKE_AI_HEADER)) {
      throw new Error(`AI_BASE_URL=${settings.AI_BASE_URL} is the development fake, not a model`);
    }
  }
  return createAiClient(settings);
}

async function evaluateQuery(
  client: AiClient,
  business: z.infer<typeof businessSchema>,
  { text, expectedFaqId, expectedCatalogItemId }: z.infer<typeof querySchema>,
): Promise<Verdict> {
  const knowledge = createKnowledge(business, business.faqEntries, business.catalogItems);
  const step = planReply({ project: business, knowledge, now: new Date() }, { texts: [text] });
  if (step.type !== 'request') return 'handedOver';
  const completion = await client.requestCompletion(redactPrompt(step.prompt).request);
  if (completion.outcome !== 'completed') return 'requestFailed';
  const { faqIds, prices, passageIndexes, hours, handoverReason } = step.parseOutput(completion.output);
  if (faqIds.some((id) => id === expectedFaqId) || prices.some(({ id }) => id === expectedCatalogItemId)) {
    return 'right';
  }
  if (faqIds.length + prices.length > 0) return 'irrelevant';
  if (passageIndexes.length > 0 || hours !== 'none') return 'fromBusinessInfo';
  return handoverReason ? 'handedOver' : 'irrelevant';
}

/** Sends each query through the production prompt, redaction and plan validation, one request at a time. */
export async function evaluateModel(
  dataDirectory: string,
  environment: Environment,
): Promise<{ group: string; verdict: Verdict }[]> {
  const client = await createModelClient(environment);
  const outcomes = [];
  for (const query of readRows(dataDirectory, 'faq-queries.jsonl', querySchema)) {
    const business = readJsonFile(dataDirectory, `businesses/${query.business}.json`, businessSchema);
    outcomes.push({ group: query.dialect, verdict: await evaluateQuery(client, business, query) });
  }
  return outcomes;
}

export async function printModelReport(dataDirectory: string, environment: Environment): Promise<void> {
  console.log(`\nSending faq-queries.jsonl to AI_MODEL=${environment.AI_MODEL}…`);
  const outcomes = await evaluateModel(dataDirectory, environment);
  printTable(`${environment.AI_MODEL} on faq-queries.jsonl`, outcomes, (rows) => {
    const formatShare = (verdict: Verdict): string =>
      formatRate(rows.filter((row) => row.verdict === verdict).length, rows.length);
    return Object.fromEntries(VERDICTS.map((verdict) => [verdict, formatShare(verdict)]));
  });
}
