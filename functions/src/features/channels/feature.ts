import type { Feature } from '../../infrastructure/feature';

export const channelsFeature: Feature = {};
