import type { AiFailureCause, AiRequestOutcome } from '@tafaddal/domain';
import { createIntentPrompt } from '@tafaddal/functions/src/features/assistant/intent/create-intent-prompt';
import { createKnowledge } from '@tafaddal/functions/src/features/auto-reply/knowledge';
import { planReply } from '@tafaddal/functions/src/features/auto-reply/plan-reply';
import { createAiClient } from '@tafaddal/functions/src/infrastructure/ai/ai-client';
import { redactPrompt, type AiPrompt } from '@tafaddal/functions/src/infrastructure/ai/ai-prompt';
import type { AiSettings } from '@tafaddal/functions/src/infrastructure/settings';
import assert from 'node:assert';
import type { CheckResult } from './check-result';

const PROBLEMS: Partial<Record<AiFailureCause | AiRequestOutcome, string>> = {
  unreachable: 'No response. Correct AI_BASE_URL; a redirect is not followed.',
  invalid_key: 'The key was refused. Correct AI_API_KEY.',
  no_credit: 'The account has no credit. Add some at the provider.',
  unknown_model: 'Status 404. Correct AI_MODEL, and end AI_BASE_URL before /chat/completions.',
  invalid_request: 'The request was refused. Try the other AI_RESPONSE_FORMAT, and unset AI_REASONING_EFFORT.',
  rate_limited: 'The rate limit was reached. Raise it at the provider.',
  timeout: 'The request timed out. Lower AI_REASONING_EFFORT, raise AI_TIMEOUT_SECONDS or choose a faster AI_MODEL.',
  malformed: 'The answer does not match the schema. Set AI_RESPONSE_FORMAT=json_schema, or choose another AI_MODEL.',
  refused: 'The model refused an ordinary question. Check the content filter, or choose another AI_MODEL.',
};

/** The production prompts and schemas, about an invented shop. */
function createPrompts(): AiPrompt<unknown>[] {
  const project = { name: 'متجر', type: 'shop' as const, timezone: 'UTC', hours: [], businessInfo: 'التوصيل مجاني.' };
  const now = new Date();
  const step = planReply({ project, knowledge: createKnowledge(project, [], []), now }, { texts: ['بكم التوصيل؟'] });
  assert(step.type === 'request');
  return [step.prompt, createIntentPrompt({ project, now }, ['اعرض الطلبات الجديدة'])];
}

export async function checkAiService(settings: AiSettings): Promise<CheckResult> {
  for (const prompt of createPrompts()) {
    const completion = await createAiClient(settings).requestCompletion(redactPrompt(prompt).request);
    if (completion.outcome === 'completed') continue;
    const problem = PROBLEMS[completion.failureCause ?? completion.outcome] ?? 'The service failed. Try again later.';
    return { state: 'failed', message: `${problem} (schema=${prompt.schemaName})` };
  }
  return { state: 'passed', message: `AI_MODEL=${settings.AI_MODEL} answered in the customer and staff schemas.` };
}
