import type { ErrorReason } from '@tafaddal/domain';
import { expect } from 'vitest';

export async function expectRefusal(call: Promise<unknown>, reason: ErrorReason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}

export async function expectHttpRefusal(request: Promise<Response>, status: number, reason: ErrorReason) {
  const response = await request;
  expect([response.status, await response.json()]).toMatchObject([status, { error: { details: { reason } } }]);
}
