import { canAccessChannel, type Channel, type Staff, type WithId } from '@tafaddal/domain';
import { use } from 'react';
import { useLiveQuery, type LiveResult } from '../firestore/live-query.hook';
import { useMember, useProjectScope } from './session.hook';
import { getChannelsQuery, getStaffQuery } from './session.service';
import { StaffNamesContext } from './staff-names-provider';

export function useStaff(): LiveResult<WithId<Staff>[]> {
  return useLiveQuery(getStaffQuery(useProjectScope()));
}

/** Display names by staff id, former members included. Empty until the directory has loaded. */
export function useStaffNames(): ReadonlyMap<string, string> {
  return use(StaffNamesContext);
}

export function useChannels(): LiveResult<WithId<Channel>[]> {
  return useLiveQuery(getChannelsQuery(useProjectScope()));
}

export function useChannel(channelId: string): WithId<Channel> | undefined {
  return useChannels().data?.find(({ id }) => id === channelId);
}

/** The channels whose conversations the member may read. */
export function useInboxChannels(): LiveResult<WithId<Channel>[]> {
  const member = useMember();
  const channels = useChannels();
  return { ...channels, data: channels.data?.filter(({ id }) => canAccessChannel(member, id)) };
}
