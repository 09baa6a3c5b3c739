import type { Feature } from '../../infrastructure/feature';

export const knowledgeFeature: Feature = {};
