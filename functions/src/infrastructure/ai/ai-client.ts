import { SECOND_MS, type AiRequestOutcome } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import type { ChatCompletion, ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import { parseWellFormedJson } from '../json';
import type { Settings } from '../settings';
import type { CompletionRequest } from './ai-prompt';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

type AiSettings = Pick<Settings, 'AI_BASE_URL' | 'AI_API_KEY' | 'AI_MODEL' | 'AI_RESPONSE_FORMAT'>;

type Completion<Output> =
  { outcome: 'completed'; output: Output } | { outcome: Exclude<AiRequestOutcome, 'completed'> };

export interface AiClient {
  /** Sends exactly one HTTP request. A failure of the service is an outcome, not an exception. */
  requestCompletion<Output>(request: CompletionRequest<Output>): Promise<Completion<Output>>;
}

async function createRequestBody(
  { AI_MODEL, AI_RESPONSE_FORMAT }: AiSettings,
  { schema, schemaName, instructions, userContent }: CompletionRequest<unknown>,
): Promise<ChatCompletionCreateParamsNonStreaming> {
  const { zodResponseFormat } = await import('openai/helpers/zod');
  const schemaFormat = zodResponseFormat(schema, schemaName);
  const isSchemaEnforced = AI_RESPONSE_FORMAT === 'json_schema';
  const systemContent = isSchemaEnforced
    ? instructions
    : `Respond with one JSON object that matches this JSON Schema: ${JSON.stringify(schemaFormat.json_schema.schema)}\n\n${instructions}`;
  // No temperature or token limit: providers disagree on which of those parameters they accept.
  return {
    model: AI_MODEL,
    response_format: isSchemaEnforced ? schemaFormat : { type: 'json_object' },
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

export function createAiClient(settings: AiSettings): AiClient {
  return {
    async requestCompletion(request) {
      const [{ OpenAI }, body] = await Promise.all([import('openai'), createRequestBody(settings, request)]);
      const openai = new OpenAI({
        baseURL: settings.AI_BASE_URL,
        apiKey: settings.AI_API_KEY,
        // A retry would skip the consent check, and a redirect would reach a host that the owner did not approve.
        maxRetries: 0,
        fetchOptions: { redirect: 'error' },
        logLevel: 'off',
      });
      // The library's own `timeout` ends with the response headers, so it would not cover a stalled body.
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      try {
        return parseCompletion(await openai.chat.completions.create(body, { signal }), request);
      } catch (error) {
        if (signal.aborted) return { outcome: 'timeout' };
        // A provider's error message may quote the prompt, so only the status and code are logged.
        const { status, code } = error instanceof OpenAI.APIError ? error : { status: null, code: null };
        logger.warn('AI request failed', { status, code });
        return { outcome: error instanceof OpenAI.RateLimitError ? 'rate_limited' : 'failed' };
      }
    },
  };
}
