import type { Feature } from '../../infrastructure/feature';

export const autoReplyFeature: Feature = {};
