import type { Feature } from '../../infrastructure/feature';

export const linkPreviewsFeature: Feature = {};
