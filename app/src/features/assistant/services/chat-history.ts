import { MAX_PENDING_TEXT_COUNT, type AssistantAnswer, type CardReference } from '@tafaddal/domain';

export interface ChatRequest {
  text: string;
  pendingTexts: string[];
  contextCards: CardReference[];
  isCardChosen: boolean;
  shownActionIds: string[];
}

export interface ChatTurn {
  id: string;
  /** The typed text, or the title of the card that the member chose. */
  label: string;
  request: ChatRequest;
  answer?: AssistantAnswer;
}

/** Adds the cards last shown, and the earlier texts of a request that the assistant asked about. */
export function createChatRequest(turns: ChatTurn[], text: string): ChatRequest {
  const { request, answer } = turns.findLast((turn) => turn.answer) ?? {};
  if (!request || !answer) return { text, pendingTexts: [], contextCards: [], isCardChosen: false, shownActionIds: [] };
  const cards = answer.cards.map(({ kind, id }) => ({ kind, id }));
  return {
    text,
    pendingTexts: answer.followUp ? [...request.pendingTexts, request.text].slice(-MAX_PENDING_TEXT_COUNT) : [],
    contextCards: cards.length > 0 ? cards : request.contextCards,
    isCardChosen: answer.followUp === 'detail' && request.isCardChosen,
    shownActionIds: turns
      .flatMap((turn) => turn.answer?.cards ?? [])
      .filter(({ kind }) => kind === 'action')
      .map(({ id }) => id),
  };
}
