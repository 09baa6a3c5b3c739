import type { DeliveryFailureCode } from '@tafaddal/domain';

export class ProviderError extends Error {
  readonly failureCode: DeliveryFailureCode;

  constructor(failureCode: DeliveryFailureCode, message: string) {
    super(message);
    this.name = 'ProviderError';
    this.failureCode = failureCode;
  }

  get isRetryable(): boolean {
    return this.failureCode === 'provider_unavailable' || this.failureCode === 'rate_limited';
  }
}
