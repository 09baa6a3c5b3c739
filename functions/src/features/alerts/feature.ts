import type { Feature } from '../../infrastructure/feature';

export const alertsFeature: Feature = {};
