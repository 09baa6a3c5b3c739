import type { Feature } from '../../infrastructure/feature';
import { createProject } from './create-project';
import { updateProject } from './update-project';

export const projectsFeature: Feature = { operations: [createProject, updateProject] };
