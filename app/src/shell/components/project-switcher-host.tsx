import type { ReactNode } from 'react';
import { createLazySheet } from '@/navigation/lazy-component';
import { closeProjectSwitcher, useProjectSwitcherStore } from '@/navigation/project-switcher.store';

const ProjectSwitcher = createLazySheet('ProjectSwitcher');

export function ProjectSwitcherHost(): ReactNode {
  const { isOpen } = useProjectSwitcherStore();
  return isOpen && <ProjectSwitcher onClose={closeProjectSwitcher} />;
}
