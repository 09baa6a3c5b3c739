import type { Feature } from '@server/infrastructure/feature';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export const authFeature: Feature = { operations: [requestCode, verifyCode] };
