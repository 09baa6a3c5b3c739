import { Suspense, type ReactNode } from 'react';
import { createLazyComponent } from '../lazy-component';
import { closeProjectSwitcher, useProjectSwitcherStore } from '../project-switcher.store';

const ProjectSwitcher = createLazyComponent('ProjectSwitcher');

export function ProjectSwitcherHost(): ReactNode {
  const { isOpen } = useProjectSwitcherStore();
  return <Suspense>{isOpen && <ProjectSwitcher onClose={closeProjectSwitcher} />}</Suspense>;
}
