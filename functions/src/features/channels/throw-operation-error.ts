import { OperationError } from '@tafaddal/domain';
import { ProviderError } from '@server/infrastructure/channels/provider-error';

/** Reports a `ProviderError` as the refusal of an operation. */
export function throwOperationError(error: unknown): never {
  if (!(error instanceof ProviderError)) throw error;
  const reason = error.isRetryable ? 'channel_provider_unavailable' : 'channel_credentials_invalid';
  throw new OperationError(reason, error.message);
}
