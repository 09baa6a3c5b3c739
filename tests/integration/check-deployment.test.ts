import { startFakeSmtpServer } from '@tafaddal/dev/fakes/smtp-server';
import { createECDH } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { checkAiService } from '../../scripts/deployment/check-ai-service';
import { checkMailLogin, checkMetaApp } from '../../scripts/deployment/check-credentials';
import { checkFunctions, evaluateStatus } from '../../scripts/deployment/check-functions';
import { runChecks } from '../../scripts/deployment/run-checks';
import { startTestServer } from '../support/test-server';

const createPrivateKey = (byte) => Buffer.alloc(32, byte).toString('base64url');
const keyPair = createECDH('prime256v1');
keyPair.setPrivateKey(createPrivateKey(1), 'base64url');
const server = await startTestServer({
  VAPID_PUBLIC_KEY: keyPair.getPublicKey('base64url'),
  VAPID_PRIVATE_KEY: createPrivateKey(1),
});
const { settings, auth } = server.dependencies;

const PASSED = { state: 'passed' };
const createFailure = (remedy) => ({ state: 'failed', message: expect.stringContaining(remedy) });

it('accepts correct settings, and sends no mail', async () => {
  expect(await runChecks(settings)).toMatchObject({
    'Mail login': PASSED,
    'AI service': PASSED,
    'Meta app': PASSED,
    'VAPID keys': PASSED,
    'Token signing': PASSED,
    'Zone data': { message: expect.stringContaining(process.versions.tz) },
  });
  expect([server.aiService.requests.length, server.smtpServer.mails.length]).toEqual([2, 0]);
});

it('names every wrong setting in one run', async () => {
  server.aiService.enqueueResponse({ status: 401 });
  const secrets = { META_APP_SECRET: 'f'.repeat(32), VAPID_PRIVATE_KEY: createPrivateKey(2), SIGNING_SECRET: 'other' };
  expect(await runChecks({ ...settings, ...secrets })).toMatchObject({
    'AI service': createFailure('AI_API_KEY'),
    'Meta app': createFailure('META_APP_SECRET'),
    'VAPID keys': createFailure('generate-vapid-keys'),
    Functions: createFailure('SIGNING_SECRET'),
  });
});

it('names the channels that offer the login, and fails for a Meta app without a login configuration', async () => {
  const whatsAppSettings = { ...settings, META_MESSENGER_CONFIG_ID: '', META_INSTAGRAM_CONFIG_ID: '' };
  expect(await checkMetaApp(whatsAppSettings)).toEqual({
    ...PASSED,
    message: expect.stringMatching(/for whatsapp\.$/),
  });
  expect(await checkMetaApp({ ...whatsAppSettings, META_WHATSAPP_CONFIG_ID: '' })).toEqual(
    createFailure('META_WHATSAPP_CONFIG_ID'),
  );
});

it('logs in to the mail server', async () => {
  const smtpServer = await startFakeSmtpServer({ password: 'p@ss' });
  onTestFinished(smtpServer.stop);
  const checkPassword = (password) =>
    checkMailLogin({ ...settings, SMTP_URL: smtpServer.url.replace('//', `//user:${password}@`) });
  expect(await checkPassword('p%40ss')).toMatchObject(PASSED);
  expect(await checkPassword('wrong')).toEqual(createFailure('password'));
});

it.each([
  [{ status: 400 }, 'the other AI_RESPONSE_FORMAT'],
  [{ content: 'Hello' }, 'does not match the schema'],
])('explains the AI response %j', async (response, remedy) => {
  server.aiService.enqueueResponse(response);
  expect(await checkAiService(settings)).toEqual(createFailure(remedy));
});

it('names the role that signing needs', async () => {
  vi.spyOn(auth, 'createCustomToken').mockRejectedValueOnce(new Error('iam.serviceAccounts.signBlob denied'));
  expect(await checkFunctions(settings)).toMatchObject({ 'Token signing': createFailure('Token Creator') });
});

it('detects a trailing proxy and old zone data', () => {
  const status = { canSignTokens: true, forwardedAddresses: ['203.0.113.9', '192.0.2.50'] };
  expect(evaluateStatus({ ...status, trustedProxyCount: 0, zoneDataVersion: '2026b' })).toMatchObject({
    'Client address': createFailure('TRUSTED_PROXY_COUNT=1'),
    'Zone data': createFailure('2026c'),
  });
  expect(evaluateStatus({ ...status, trustedProxyCount: 1, zoneDataVersion: '2027a' })).toMatchObject({
    'Client address': PASSED,
    'Zone data': PASSED,
  });
});
