import { OperationError, type ErrorReason } from '@tafaddal/domain';
import { ProviderError } from '@server/infrastructure/channels/provider-error';

/** Reports a `ProviderError` as the refusal of an operation. */
export function throwOperationError(error: unknown, refusalReason: ErrorReason = 'channel_credentials_invalid'): never {
  if (!(error instanceof ProviderError)) throw error;
  const reason = error.isRetryable ? 'channel_provider_unavailable' : refusalReason;
  throw new OperationError(reason, error.message);
}
