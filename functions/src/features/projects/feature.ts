import type { Feature } from '@server/infrastructure/feature';
import { updateProject } from './update-project';

export const projectsFeature: Feature = { operations: [updateProject] };
