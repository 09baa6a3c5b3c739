import type { Feature } from '../../infrastructure/feature';

export const customersFeature: Feature = {};
