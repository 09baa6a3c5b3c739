import { SECOND_MS, type DeliveryFailureCode } from '@tafaddal/domain';
import { createHmac } from 'node:crypto';
import * as z from 'zod';
import type { ChannelCredentials, OutgoingFile } from '../channel-adapter';
import { ProviderError } from '../provider-error';
import { classifyGraphError } from './classify-graph-error';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const FILE_TRANSFER_TIMEOUT_MS = 45 * SECOND_MS;

/** These occur before any byte of the request is written. */
const connectionErrorSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

const errorBodySchema = z.object({ error: z.object({ code: z.number(), error_subcode: z.number().optional() }) });

interface GraphRequest<Result> {
  path: string;
  query?: Record<string, string>;
  /** Makes the request a POST. */
  body?: object | FormData;
  responseSchema: z.ZodType<Result>;
  /** False for a send: Meta has no idempotency key, so repeating one whose outcome is unknown may deliver it twice. */
  isRepeatable?: boolean;
  /** Whether Meta receives or fetches a file before it responds. */
  hasFile?: boolean;
}

/** An empty `accessToken` sends no `authorization` header. */
type GraphCredentials = Pick<ChannelCredentials, 'accessToken' | 'isFromLogin'>;

export interface GraphClient {
  origin: string;
  request<Result>(credentials: GraphCredentials, request: GraphRequest<Result>): Promise<Result>;
}

/** Omits Meta's own message, which may quote the token. */
function createResponseError(
  path: string,
  status: number,
  body: unknown,
  noResponseCode: DeliveryFailureCode,
): ProviderError {
  const error = errorBodySchema.safeParse(body).data?.error;
  const failureCode = classifyGraphError(status, error);
  return new ProviderError(
    failureCode === 'outcome_unknown' ? noResponseCode : failureCode,
    `Graph API path=${path} returned status=${status}, code=${error?.code}, subcode=${error?.error_subcode}`,
    error?.code,
  );
}

function createRequestInit(accessToken: string, body: GraphRequest<unknown>['body']): RequestInit {
  const headers: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  if (!body) return { headers };
  if (body instanceof FormData) return { method: 'POST', headers, body };
  return { method: 'POST', headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function createGraphClient(baseUrl: string): GraphClient {
  return {
    origin: new URL(baseUrl).origin,
    async request({ accessToken }, { path, query, body, responseSchema, isRepeatable = true, hasFile }) {
      const noResponseCode = isRepeatable ? 'provider_unavailable' : 'outcome_unknown';
      const url = new URL(`${baseUrl}/${path}`);
      url.search = new URLSearchParams(query).toString();
      const response = await fetch(url, {
        ...createRequestInit(accessToken, body),
        redirect: 'manual',
        signal: AbortSignal.timeout(hasFile ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      }).catch((error: unknown) => {
        const failureCode = connectionErrorSchema.safeParse(error).success ? 'provider_unavailable' : noResponseCode;
        throw new ProviderError(failureCode, `Graph API path=${path} gave no response: ${error}`);
      });
      const responseBody: unknown = await response.json().catch(() => null);
      if (!response.ok) throw createResponseError(path, response.status, responseBody, noResponseCode);
      const result = responseSchema.safeParse(responseBody);
      if (result.success) return result.data;
      throw new ProviderError(noResponseCode, `Graph API path=${path} returned a body that has an unexpected shape`);
    },
  };
}

/** Meta refuses a request whose proof is not keyed by the secret of the token's app, which verifies `appSecret`. */
export function createAppSecretProof({
  accessToken,
  appSecret,
}: Pick<ChannelCredentials, 'accessToken' | 'appSecret'>): string {
  return createHmac('sha256', appSecret).update(accessToken).digest('hex');
}

export async function createUploadForm(
  fields: Record<string, string>,
  fileField: string,
  file: OutgoingFile,
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  const blob = new Blob([new Uint8Array(await file.readBytes())], { type: file.mime });
  form.set(fileField, blob, file.fileName ?? file.mime.replace('/', '.'));
  return form;
}
