import type { Feature } from '../../infrastructure/feature';

export const appointmentsFeature: Feature = {};
