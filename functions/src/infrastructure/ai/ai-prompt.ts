import type { DraftRequest } from '@tafaddal/domain';
import type * as z from 'zod';
import { redactPersonalData, type Placeholders } from './redaction/personal-data';

interface OutputContract<Output> {
  schemaName: 'customer_reply' | 'source_translation' | 'staff_intent';
  /** An object schema without unions, which some providers refuse. */
  schema: z.ZodType<Output>;
  /** The system message. Providers cache a prompt's prefix, so it must not vary between requests. */
  instructions: string;
}

export interface AiPrompt<Output> extends OutputContract<Output> {
  /** Values that vary between requests and are not redacted: the local time, ids, or the business's own text. */
  context: Record<string, string | boolean | string[] | DraftRequest | null>;
  /** What a customer or a member typed. */
  message?: string;
}

export interface CompletionRequest<Output> extends OutputContract<Output> {
  userContent: string;
}

/** Encodes `message` as a JSON string, so that it cannot imitate another part of the prompt. */
export function redactPrompt<Output>({ context, message, ...contract }: AiPrompt<Output>): {
  request: CompletionRequest<Output>;
  placeholders: Placeholders;
} {
  const { text, placeholders } = redactPersonalData(message ?? '');
  return {
    request: { ...contract, userContent: JSON.stringify({ ...context, message: message && text }) },
    placeholders,
  };
}
