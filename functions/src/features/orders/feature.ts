import type { Feature } from '../../infrastructure/feature';

export const ordersFeature: Feature = {};
