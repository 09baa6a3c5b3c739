import { BUSINESS_INFO_SOURCE_ID } from '@tafaddal/domain';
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

/** The labels name FAQ entries only, so an answer that cites nothing but the business info cannot be judged. */
const VERDICTS = ['answeredCorrectly', 'answeredWrongly', 'fromBusinessInfo', 'handedOver', 'requestFailed'] as const;
type Verdict = (typeof VERDICTS)[number];

const querySchema = z.object({
  business: z.string().regex(/^[\w-]+$/),
  text: z.string(),
  dialect: z.string(),
  expectedFaqId: z.string().nullable(),
});

const businessSchema = z.object({
  name: z.string(),
  timezone: z.string(),
  hours: hoursSchema,
  businessInfo: z.string(),
  faqEntries: z.array(z.object({ id: z.string(), question: z.string(), answer: z.string() })),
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
  { text, expectedFaqId }: z.infer<typeof querySchema>,
): Promise<Verdict> {
  const knowledge = createKnowledge(business, business.faqEntries);
  const plan = planReply({ project: business, knowledge, now: new Date() }, { texts: [text] });
  if (plan.type !== 'request') return 'handedOver';
  const { request, placeholders } = redactPrompt(plan.prompt);
  const completion = await client.requestCompletion(request);
  if (completion.outcome !== 'completed') return 'requestFailed';
  const draft = plan.verifyOutput(completion.output, placeholders);
  if (draft.type === 'handover') return 'handedOver';
  if (expectedFaqId && draft.sourceIds.includes(expectedFaqId)) return 'answeredCorrectly';
  return draft.sourceIds.join() === BUSINESS_INFO_SOURCE_ID ? 'fromBusinessInfo' : 'answeredWrongly';
}

/** Sends each query through the production prompt, redaction and verification, one request at a time. */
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
