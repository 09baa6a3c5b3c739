export const ASSISTANT_TEXT_MAX_LENGTH = 1000;
export const MAX_PENDING_TEXT_COUNT = 4;
/** Bounds the number of cards in the app, each of which listens to its document. */
export const MAX_CHAT_TURN_COUNT = 10;
