import { setTimeout as sleep } from 'node:timers/promises';

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  { intervalMs = 5, timeoutMs = 120_000 } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Waited timeoutMs=${timeoutMs} until ${description}`);
    await sleep(intervalMs);
  }
}
