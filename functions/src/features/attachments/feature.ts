import type { Feature } from '../../infrastructure/feature';

export const attachmentsFeature: Feature = {};
