import {
  EditConflictError,
  ERROR_CODES,
  OperationError,
  RateLimitError,
  type ErrorReason,
  type SerializedFields,
} from '@tafaddal/domain';

interface FirebaseFailure {
  code?: string;
  message?: string;
  details?: { reason?: string; retryAfterMs?: number; storedFields?: SerializedFields | null };
}

function getErrorReason({ code, details }: FirebaseFailure): ErrorReason {
  if (details?.reason && Object.hasOwn(ERROR_CODES, details.reason)) return details.reason as ErrorReason;
  if (code?.endsWith('permission-denied')) return 'permission_denied';
  if (code?.endsWith('unauthenticated')) return 'unauthenticated';
  return 'unavailable';
}

/** Converts a callable or Firestore error. A network failure, timeout or crash has the reason `unavailable`. */
export function toOperationError(error: unknown): OperationError {
  if (error instanceof OperationError) return error;
  const failure: FirebaseFailure = Object(error);
  const { details, message = String(error) } = failure;
  if (details?.storedFields !== undefined) return new EditConflictError(details.storedFields, message);
  const reason = getErrorReason(failure);
  if (details?.retryAfterMs) return new RateLimitError(reason, message, details.retryAfterMs);
  return new OperationError(reason, message);
}

export function hasErrorReason(error: unknown, reason: ErrorReason): boolean {
  return error instanceof OperationError && error.reason === reason;
}
