import type { Feature } from '../../infrastructure/feature';

export const consentFeature: Feature = {};
