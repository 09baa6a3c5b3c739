import type { Feature } from '../../infrastructure/feature';
import { webchatEndpoint } from './webchat-endpoint';

export const webchatFeature: Feature = { endpoints: [webchatEndpoint] };
