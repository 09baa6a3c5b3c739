import type { Feature } from '@server/infrastructure/feature';
import { requestCode } from './request-code';
import { signOutEverywhere } from './sessions';
import { verifyCode } from './verify-code';

export const authFeature: Feature = { operations: [requestCode, verifyCode, signOutEverywhere] };
