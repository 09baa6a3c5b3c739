import type { Feature } from '../../infrastructure/feature';

export const assistantFeature: Feature = {};
