import type { Settings } from '../settings';

export type ChannelAdapters = object;

export function createChannelAdapters(_settings: Settings): ChannelAdapters {
  return {};
}
