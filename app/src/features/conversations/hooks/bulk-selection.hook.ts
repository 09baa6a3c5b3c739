import type { Conversation, WithId } from '@tafaddal/domain';
import { useCallback, useState } from 'react';

export interface BulkSelection {
  /** Each checked conversation's `inboundSequence` at the time of the check. Null outside the selection mode. */
  sequencesById: ReadonlyMap<string, number> | null;
  /** Starts the selection mode with exactly `conversations` checked. */
  selectRows: (conversations: WithId<Conversation>[]) => void;
  toggleRow: (conversation: WithId<Conversation>) => void;
  endSelection: () => void;
}

export function useBulkSelection(): BulkSelection {
  const [sequencesById, setSequencesById] = useState<BulkSelection['sequencesById']>(null);
  const toggleRow = useCallback(({ id, inboundSequence }: WithId<Conversation>) => {
    setSequencesById((previous) => {
      const next = new Map(previous);
      return next.delete(id) ? next : next.set(id, inboundSequence);
    });
  }, []);
  return {
    sequencesById,
    toggleRow,
    selectRows: (conversations) =>
      setSequencesById(new Map(conversations.map(({ id, inboundSequence }) => [id, inboundSequence]))),
    endSelection: () => setSequencesById(null),
  };
}
