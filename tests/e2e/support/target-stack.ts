import { getPortOffset } from '@tafaddal/dev/port-offset';

/** With `TAFADDAL_REUSE_DEV=1`, tests use a running `npm run dev` instead of starting their own stack. */
export const REUSES_DEV_STACK = process.env.TAFADDAL_REUSE_DEV === '1';

export const PORT_OFFSET = getPortOffset(REUSES_DEV_STACK ? 'dev' : 'e2e');
