import type { Feature } from '../../infrastructure/feature';

export const teamFeature: Feature = {};
