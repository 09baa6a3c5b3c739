import express from 'express';
import { randomUUID } from 'node:crypto';
import { type HttpServer, startHttpServer } from '../../http-server';
import { createResponseScript, type ResponseScript } from '../response-script';
import { answerCustomer } from './answer-customer';
import type { ChatMessage } from './chat-message';
import { parseStaffRequest } from './parse-staff-request';
import { translateSource } from './translate-source';

export interface ChatCompletionRequest {
  model: string;
  messages: ChatMessage[];
  response_format?: { type: string; json_schema?: { name: string } };
}

export interface ScriptedAiResponse {
  /** An object is serialized as JSON. A string is sent as is, so it can be malformed. */
  content?: object | string;
  /** An HTTP error status. */
  status?: number;
  refusal?: string;
  fault?: 'truncated' | 'content_filter' | 'hang' | 'drop';
  delayMs?: number;
}

export interface FakeAiService extends HttpServer, ResponseScript<ChatCompletionRequest, ScriptedAiResponse> {
  requests: ChatCompletionRequest[];
  reset(): void;
}

/** Set on the response to `HEAD {url}`, so that the evaluation cannot mistake the fake for a model. */
export const FAKE_AI_HEADER = 'x-fake-ai-service';

/** What Gemini refuses in a response schema. */
const REFUSED_SCHEMA_SYNTAX = /"\$schema":|"type":\[/;

const RESPONDERS_BY_SCHEMA_NAME: Record<string, (messages: ChatMessage[]) => object> = {
  customer_reply: answerCustomer,
  source_translation: translateSource,
  staff_intent: parseStaffRequest,
};

function createDefaultContent({ messages, response_format }: ChatCompletionRequest): object {
  const schemaName = response_format?.json_schema?.name ?? '';
  const responder = RESPONDERS_BY_SCHEMA_NAME[schemaName];
  if (!responder) throw new Error(`No responder for response_format.json_schema.name=${schemaName}`);
  return responder(messages);
}

function createChoice(request: ChatCompletionRequest, { content, refusal, fault }: ScriptedAiResponse): object {
  const message = { role: 'assistant', content: null, refusal: refusal ?? null };
  if (refusal) return { message, finish_reason: 'stop' };
  if (fault === 'content_filter') return { message, finish_reason: 'content_filter' };
  const text = typeof content === 'string' ? content : JSON.stringify(content ?? createDefaultContent(request));
  return fault === 'truncated'
    ? { message: { ...message, content: text.slice(0, text.length / 2) }, finish_reason: 'length' }
    : { message: { ...message, content: text }, finish_reason: 'stop' };
}

/** Starts an OpenAI-compatible chat completions endpoint. Its `url` is the value for `AI_BASE_URL`. */
export async function startFakeAiService({ port }: { port?: number } = {}): Promise<FakeAiService> {
  const requests: ChatCompletionRequest[] = [];
  const { script, takeResponse } = createResponseScript<ChatCompletionRequest, ScriptedAiResponse>();

  const app = express().post('/v1/chat/completions', express.json({ limit: '5mb' }), async (request, response) => {
    const completionRequest: ChatCompletionRequest = request.body;
    requests.push(completionRequest);
    if (REFUSED_SCHEMA_SYNTAX.test(JSON.stringify(completionRequest.response_format ?? {}))) {
      return void response.status(400).json({ error: { message: 'response_format has $schema or an array as type' } });
    }
    const scripted = (await takeResponse(completionRequest)) ?? {};
    if (scripted.fault === 'hang') return;
    if (scripted.fault === 'drop') return void response.destroy();
    if (scripted.status) {
      return void response.status(scripted.status).json({ error: { message: `Scripted status=${scripted.status}` } });
    }
    response.json({
      id: `chatcmpl-${randomUUID()}`,
      object: 'chat.completion',
      created: Math.floor(Date.now() / 1000),
      model: completionRequest.model,
      choices: [{ index: 0, ...createChoice(completionRequest, scripted) }],
    });
  });

  app.head('/v1', (_request, response) => void response.set(FAKE_AI_HEADER, 'true').end());

  const server = await startHttpServer(app, port);
  return {
    ...script,
    url: `${server.url}/v1`,
    stop: server.stop,
    requests,
    reset() {
      requests.length = 0;
      script.clearResponses();
    },
  };
}
