import { MAX_CHAT_TURN_COUNT, type CardReference, type OperationError } from '@tafaddal/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { createChatRequest, type ChatRequest, type ChatTurn } from '../services/chat-history';

export interface Chat {
  turns: ChatTurn[];
  isPending: boolean;
  /** Why the last turn has no answer. */
  error: OperationError | null;
  sendText(text: string): void;
  /** Repeats the last request with `card` as the only one that it can refer to. */
  chooseCard(card: CardReference, title: string): void;
  retryLastTurn(): void;
  clearHistory(): void;
}

export function useChat(): Chat {
  const [turns, setTurns] = useState<ChatTurn[]>([]);
  // `isPending` changes only with the next render, which a double tap can precede.
  const isRequestOpen = useRef(false);
  const { mutate, reset, isPending, error } = useOperation('assistantAsk');
  const lastTurn = turns.at(-1);

  const clearHistory = useCallback(() => {
    reset();
    isRequestOpen.current = false;
    setTurns([]);
  }, [reset]);
  // A turn may name the erased customer.
  const erasureTime = useProject().lastErasureAt?.getTime();
  useEffect(() => clearHistory, [clearHistory, erasureTime]);

  function requestAnswer({ id, request }: ChatTurn): void {
    isRequestOpen.current = true;
    mutate(request, {
      onSuccess(answer) {
        setTurns((current) => current.map((turn) => (turn.id === id ? { ...turn, answer } : turn)));
        AccessibilityInfo.announceForAccessibility(answer.text);
      },
      onSettled: () => (isRequestOpen.current = false),
    });
  }

  function addTurn(label: string, request: ChatRequest): void {
    if (isRequestOpen.current) return;
    const turn = { id: createId(), label, request };
    setTurns((current) => [...current, turn].slice(-MAX_CHAT_TURN_COUNT));
    requestAnswer(turn);
  }

  return {
    turns,
    isPending,
    error,
    sendText: (text) => addTurn(text, createChatRequest(turns, text)),
    chooseCard: ({ kind, id }, title) =>
      lastTurn && addTurn(title, { ...lastTurn.request, contextCards: [{ kind, id }], isCardChosen: true }),
    retryLastTurn: () => lastTurn && !isRequestOpen.current && requestAnswer(lastTurn),
    clearHistory,
  };
}
