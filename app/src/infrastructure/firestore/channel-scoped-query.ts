import { getChannelScope, includesChannels, type Principal } from '@tafaddal/domain';
import { query, where, type Query } from './query-builder';
import { defineQuery, type QueryDefinition, type QueryOptions } from './query-definition';

interface ChannelScopedOptions<Item> extends Required<QueryOptions<Item>> {
  /** Selects one channel. Ignored if the member does not hold it. */
  channelId?: string | null;
}

/**
 * Every list of conversations or alerts goes through here: the rules refuse one that could return another channel.
 * The channels multiply the disjunctions of `build`, so it may have at most 3.
 */
export function defineChannelScopedQuery<Item extends { channelId?: string }>(
  collection: Query<Item>,
  member: Principal,
  { channelId, parameters, limit, build }: ChannelScopedOptions<Item>,
): QueryDefinition<Item> {
  const channelScope = getChannelScope(member);
  const channelIds = channelId && includesChannels(channelScope, [channelId]) ? [channelId] : channelScope;
  return defineQuery(collection, {
    parameters: [...parameters, ...(channelIds ?? [])],
    limit,
    build: (source) => build(channelIds ? query(source, where('channelId', 'in', channelIds)) : source),
  });
}
