import { EditConflictError, ERROR_CODES, OperationError, RateLimitError } from '@tafaddal/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { Dependencies } from '../dependencies';
import type { OperationHandler, OperationRequest } from './define-operation';

const TRANSIENT_STATUSES: unknown[] = [GrpcStatus.ABORTED, GrpcStatus.DEADLINE_EXCEEDED, GrpcStatus.UNAVAILABLE];

export function toCallableError(error: unknown): unknown {
  if (error instanceof OperationError) {
    const conflictDetails = error instanceof EditConflictError && { storedFields: error.storedFields };
    const limitDetails = error instanceof RateLimitError && { retryAfterMs: error.retryAfterMs };
    return new HttpsError(ERROR_CODES[error.reason], error.message, {
      reason: error.reason,
      ...conflictDetails,
      ...limitDetails,
    });
  }
  if (error instanceof Error && 'code' in error && TRANSIENT_STATUSES.includes(error.code)) {
    return toCallableError(new OperationError('unavailable', `Firestore failed with status=${error.code}`));
  }
  return error;
}

/** Runs the handler of `request.name`, and reports a refusal in the callable protocol's format. */
export async function runOperation(
  dependencies: Dependencies,
  handlers: OperationHandler[],
  request: OperationRequest,
): Promise<unknown> {
  try {
    const handler = handlers.find(({ name }) => name === request.name);
    if (!handler) throw new OperationError('not_found', `operation=${request.name} does not exist`);
    return await handler.run(dependencies, request);
  } catch (error) {
    throw toCallableError(error);
  }
}
