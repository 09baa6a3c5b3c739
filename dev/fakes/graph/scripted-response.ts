import type { Response } from 'express';
import { GraphError, type GraphErrorCode } from './graph-error';

export interface ScriptedGraphResponse {
  /** Refuses the request with this Graph error. */
  error?: GraphErrorCode;
  /** The HTTP status: 400 by default with `error`. Without `error` the body is not JSON, as from a proxy. */
  status?: number;
  /** Gives no response. A sent message still reaches the customer, so its outcome is unknown to the caller. */
  fault?: 'hang' | 'drop';
  /** Sends only: the message reaches the customer despite `error` or `status`, as happens on Instagram. */
  isDelivered?: boolean;
  /** WhatsApp sends only: responds with 200, then reports a `failed` status with this error code. */
  failedStatusCode?: number;
  /** Sends only: delivers the echo and the receipts before the response. */
  webhooksFirst?: boolean;
  delayMs?: number;
}

/** Returns true if the scripted refusal ended the request. */
export function applyRefusal({ error, status }: ScriptedGraphResponse, response: Response): boolean {
  if (error) throw new GraphError(error, `Scripted error code=${error.code}`, status);
  if (status) response.sendStatus(status);
  return status !== undefined;
}

/** Returns true if the request must get no response. */
export function applyFault({ fault }: ScriptedGraphResponse, response: Response): boolean {
  if (fault === 'drop') response.destroy();
  return fault !== undefined;
}
