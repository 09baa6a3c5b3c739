import type { ProjectType } from '@tafaddal/domain';
import { createContext, useLayoutEffect } from 'react';
import { create } from 'zustand';
import { loadProjectWording } from './i18n';

/** The wording in which the translations are written. */
const SOURCE_PROJECT_TYPE: ProjectType = 'shop';

export const useWordingStore = create<{ projectType: ProjectType }>(() => ({ projectType: SOURCE_PROJECT_TYPE }));

/** Renders every translated component again when the wording changes. */
export const WordingContext = createContext<ProjectType>(SOURCE_PROJECT_TYPE);

function activateWording(projectType: ProjectType): void {
  if (projectType === useWordingStore.getState().projectType) return;
  loadProjectWording(projectType);
  useWordingStore.setState({ projectType });
}

/** While mounted, all texts use the wording of `projectType`. */
export function useProjectWording(projectType: ProjectType = SOURCE_PROJECT_TYPE): void {
  useLayoutEffect(() => {
    activateWording(projectType);
    return () => activateWording(SOURCE_PROJECT_TYPE);
  }, [projectType]);
}
