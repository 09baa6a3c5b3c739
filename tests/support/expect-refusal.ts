import type { ErrorReason } from '@tafaddal/domain';
import { expect } from 'vitest';

export async function expectRefusal(call: Promise<unknown>, reason: ErrorReason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
