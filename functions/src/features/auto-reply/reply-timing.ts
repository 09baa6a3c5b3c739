import { SECOND_MS } from '@tafaddal/domain';

/** For all of a reply's requests, translations included. It leaves 3 s of the customer's 30 s for the delivery. */
export const REPLY_TIMEOUT_MS = 27 * SECOND_MS;

/** A request that starts within this time of the turn's start still has the default `AI_TIMEOUT_SECONDS`. */
export const REQUEST_WINDOW_MS = 12 * SECOND_MS;
