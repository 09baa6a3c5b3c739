import type { Channel, Staff, WithId } from '@tafaddal/domain';
import { useMemo } from 'react';
import { useLiveQuery, type LiveResult } from '../firestore/live-query.hook';
import { useProjectScope } from './session.hook';
import { getChannelsQuery, getStaffQuery } from './session.service';

export function useStaff(): LiveResult<WithId<Staff>[]> {
  return useLiveQuery(getStaffQuery(useProjectScope()));
}

/** Display names by staff id, former members included. Empty until the directory has loaded. */
export function useStaffNames(): ReadonlyMap<string, string> {
  const { data: staff } = useStaff();
  return useMemo(() => new Map(staff?.map(({ id, displayName }) => [id, displayName])), [staff]);
}

export function useChannels(): LiveResult<WithId<Channel>[]> {
  return useLiveQuery(getChannelsQuery(useProjectScope()));
}
