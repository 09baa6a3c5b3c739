import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import { createLazyComponent } from '@/navigation/lazy-component';
import { useSetupStore } from '../services/setup.store';

const SetupProgress = createLazyComponent('SetupProgress', () => null, { startsImport: () => false });

/** Keeps an unfinished checklist reachable after the first conversation has replaced it. */
export function SetupNotice(): ReactNode {
  const { id } = useProject();
  const isOwner = useHasAccess('owner');
  const isOpen = useSetupStore((states) => states[id] === 'open');
  const hasMessage = useChannels().data?.some(({ firstEventAt }) => firstEventAt);
  return useRoute().name === 'Conversations' && isOwner && isOpen && hasMessage && <SetupProgress />;
}
