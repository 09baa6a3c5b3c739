import type { ErrorReason } from '@tafaddal/domain';
import { expect } from 'vitest';

export async function expectRefusal(call: Promise<unknown>, reason: ErrorReason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}

export async function expectHttpRefusal(request: Promise<Response>, status: number, reason: ErrorReason) {
  const response = await request;
  expect([response.status, await response.json()]).toMatchObject([status, { error: { details: { reason } } }]);
}

/** Resolves with `succeeded` or the refusal's reason. Any other error is rethrown. */
export function getOutcome(call: Promise<unknown>) {
  return call.then(
    () => 'succeeded',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}
