import type { Feature } from '../../infrastructure/feature';

export const conversationsFeature: Feature = {};
