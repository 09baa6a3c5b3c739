import { registerApp } from '@tafaddal/app/src/register-app';
import { createEmulatorClient } from './app/emulator-client';
import { createFakePushGateway } from './app/fake-push-gateway';

const firebase = createEmulatorClient();

registerApp({
  firebase,
  pushGateway: createFakePushGateway(firebase),
  privacyPolicyUrl: 'https://example.com/privacy',
});
