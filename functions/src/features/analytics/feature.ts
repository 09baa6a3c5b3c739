import type { Feature } from '../../infrastructure/feature';

export const analyticsFeature: Feature = {};
