import type { Settings } from '../settings';

export type AiClient = object;

export function createAiClient(_settings: Settings): AiClient {
  return {};
}
