import type { DeliveryFailureCode } from '@tafaddal/domain';

export class ProviderError extends Error {
  readonly failureCode: DeliveryFailureCode;
  /** The provider's own error code, if it responded with one. */
  readonly providerCode?: number;

  constructor(failureCode: DeliveryFailureCode, message: string, providerCode?: number) {
    super(message);
    this.name = 'ProviderError';
    this.failureCode = failureCode;
    this.providerCode = providerCode;
  }

  get isRetryable(): boolean {
    return this.failureCode === 'provider_unavailable' || this.failureCode === 'rate_limited';
  }
}

/** A `catch` handler that returns a permanent refusal by the provider, and throws any other error again. */
export function catchRefusal(error: unknown): ProviderError {
  if (!(error instanceof ProviderError) || error.isRetryable) throw error;
  return error;
}
