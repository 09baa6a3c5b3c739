import type { Conversation } from '@tafaddal/domain';
import { createContext, useState } from 'react';

/** The `lastSeenSequence` for a reply in the open conversation. */
export const SeenSequenceContext = createContext(0);

/** The `inboundSequence` up to which the member has seen the open conversation. `MessageList` advances it. */
export function useSeenSequence({ answeredSequence }: Conversation): [number, (sequence: number) => void] {
  return useState(answeredSequence);
}
