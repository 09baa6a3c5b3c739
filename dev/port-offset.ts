const SUITE_PORT_OFFSETS = { dev: 0, server: 20, e2e: 40, bench: 60, production: 80 };
const MAX_PORT_OFFSET = 50_000;

/** Each suite has its own range of 20 ports, so tests can run while `npm run dev` is running. */
export function getPortOffset(suite: keyof typeof SUITE_PORT_OFFSETS): number {
  const setting = process.env.TAFADDAL_PORT_OFFSET?.trim() || '0';
  if (!/^\d+$/.test(setting) || Number(setting) > MAX_PORT_OFFSET) {
    throw new Error(`TAFADDAL_PORT_OFFSET=${setting} must be an integer from 0 to ${MAX_PORT_OFFSET}`);
  }
  return Number(setting) + SUITE_PORT_OFFSETS[suite];
}
