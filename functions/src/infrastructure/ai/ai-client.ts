import { SECOND_MS, type AiFailureCause, type AiRequestOutcome } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import type { ChatCompletion, ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import { parseWellFormedJson } from '../json';
import type { AiSettings } from '../settings';
import type { CompletionRequest } from './ai-prompt';
import { createResponseSchema } from './response-schema';

type Completion<Output> =
  | { outcome: 'completed'; output: Output }
  | { outcome: Exclude<AiRequestOutcome, 'completed'>; failureCause?: AiFailureCause };

export interface AiClient {
  /**
   * Sends exactly one HTTP request, whose timeout is the shorter of `AI_TIMEOUT_SECONDS` and `maxTimeoutMs`. A failure
   * of the service is an outcome, not an exception.
   */
  requestCompletion<Output>(request: CompletionRequest<Output>, maxTimeoutMs?: number): Promise<Completion<Output>>;
}

function createRequestBody(
  { AI_MODEL, AI_RESPONSE_FORMAT, AI_REASONING_EFFORT }: AiSettings,
  { schema, schemaName, instructions, userContent }: CompletionRequest<unknown>,
): ChatCompletionCreateParamsNonStreaming {
  const responseSchema = createResponseSchema(schema);
  const isSchemaEnforced = AI_RESPONSE_FORMAT === 'json_schema';
  const systemContent = isSchemaEnforced
    ? instructions
    : `Respond with one JSON object that matches this JSON Schema: ${JSON.stringify(responseSchema)}\n\n${instructions}`;
  // No temperature or token limit: providers disagree on which of those parameters they accept.
  return {
    model: AI_MODEL,
    reasoning_effort: AI_REASONING_EFFORT,
    response_format: isSchemaEnforced
      ? { type: 'json_schema', json_schema: { name: schemaName, strict: true, schema: responseSchema } }
      : { type: 'json_object' },
    messages: [
      { role: 'system', content: systemContent },
      { role: 'user', content: userContent },
    ],
  };
}

function parseCompletion<Output>(response: ChatCompletion, { schema }: CompletionRequest<Output>): Completion<Output> {
  try {
    const [{ message, finish_reason: finishReason }] = response.choices as [ChatCompletion.Choice];
    if (message.refusal || finishReason === 'content_filter') return { outcome: 'refused' };
    if (finishReason !== 'stop') return { outcome: 'malformed' };
    return { outcome: 'completed', output: schema.parse(parseWellFormedJson(message.content ?? '')) };
  } catch {
    return { outcome: 'malformed' };
  }
}

function classifyFailure(status: number | undefined, code: unknown): AiFailureCause | 'rate_limited' {
  if (status === undefined || status < 400) return 'unreachable';
  if (status === 401 || status === 403) return 'invalid_key';
  // OpenAI reports an empty balance with status 429.
  if (status === 402 || code === 'insufficient_quota') return 'no_credit';
  if (status === 404) return 'unknown_model';
  if (status === 429) return 'rate_limited';
  return status < 500 ? 'invalid_request' : 'service_error';
}

export function createAiClient(settings: AiSettings): AiClient {
  return {
    async requestCompletion(request, maxTimeoutMs = Infinity) {
      const { OpenAI } = await import('openai');
      const body = createRequestBody(settings, request);
      const openai = new OpenAI({
        baseURL: settings.AI_BASE_URL,
        apiKey: settings.AI_API_KEY,
        // A retry would skip the consent check, and a redirect would reach a host that the owner did not approve.
        maxRetries: 0,
        // With `redirect: 'error'`, Node's fetch ignores `signal` after the headers once garbage is collected.
        fetchOptions: { redirect: 'manual' },
        logLevel: 'off',
      });
      // The library's own `timeout` ends with the response headers, so it would not cover a stalled body.
      const signal = AbortSignal.timeout(Math.min(settings.AI_TIMEOUT_SECONDS * SECOND_MS, maxTimeoutMs));
      try {
        return parseCompletion(await openai.chat.completions.create(body, { signal }), request);
      } catch (error) {
        if (signal.aborted) return { outcome: 'timeout' };
        // A provider's error message may quote the prompt, so only the status and code are logged.
        const { status, code } = error instanceof OpenAI.APIError ? error : { status: undefined, code: null };
        logger.warn('AI request failed', { status, code });
        const failureCause = classifyFailure(status, code);
        return failureCause === 'rate_limited' ? { outcome: failureCause } : { outcome: 'failed', failureCause };
      }
    },
  };
}
