import type { Feature } from '@server/infrastructure/feature';
import { registerDevice } from './register-device';
import { requestCode } from './request-code';
import { signOutEverywhere } from './sessions';
import { verifyCode } from './verify-code';

export const authFeature: Feature = { operations: [requestCode, verifyCode, registerDevice, signOutEverywhere] };
