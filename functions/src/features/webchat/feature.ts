import type { Feature } from '../../infrastructure/feature';

export const webchatFeature: Feature = {};
