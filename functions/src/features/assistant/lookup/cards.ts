import { MAX_CARD_COUNT, type AssistantCard, type CustomerMatch } from '@tafaddal/domain';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';

export type RecordKind = 'conversation' | 'order' | 'appointment';

export function createContactCard(customer: CustomerMatch): AssistantCard {
  return { kind: 'contact', ...customer };
}

/** The only candidate, or the only one among the cards last shown. Otherwise asks the member to choose. */
export function selectCandidate<Candidate extends { id: string }>(
  { contextRecords, texts }: AssistantRequest,
  candidates: Candidate[],
  createCard: (candidate: Candidate) => AssistantCard,
): Candidate {
  const shownIds = contextRecords.map(({ id }) => id);
  const shownCandidates = candidates.filter(({ id }) => shownIds.includes(id));
  const [candidate] = [candidates, shownCandidates].find(({ length }) => length === 1) ?? [];
  if (candidate) return candidate;
  throw new UnresolvedRequestError(candidates.length > MAX_CARD_COUNT ? texts.askNarrowerChoice : texts.askChoice, {
    cards: candidates.slice(0, MAX_CARD_COUNT).map(createCard),
    followUp: 'choice',
  });
}
