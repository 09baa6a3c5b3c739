import { HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, getOutcome } from '../../support/expect-refusal';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.call('requestCode', { email });
  const code = server.smtpServer.getLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function signIn(input) {
  const { token } = await server.call('verifyCode', input);
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

it('creates the user on the first sign-in and returns the same user on the next', async () => {
  const first = await requestCode();
  const userId = await signIn(first);
  expect((await server.db.doc(`users/${userId}`).get()).data()).toMatchObject({ email: first.email, locale: 'ar' });
  expect(await signIn(await requestCode(first.email))).toBe(userId);
});

it('accepts an address with spaces and upper case, and a code in Arabic-Indic digits', async () => {
  await server.call('requestCode', { email: ' Owner@Example.COM ' });
  const code = server.smtpServer.getLatestCode('owner@example.com').replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const userId = await signIn({ email: 'OWNER@example.com', code: `${code.slice(0, 3)} ${code.slice(3)}` });
  expect((await server.db.doc(`users/${userId}`).get()).get('email')).toBe('owner@example.com');
});

it('writes the mail in the requested language', async () => {
  await server.call('requestCode', { email: 'english@example.com', locale: 'en' });
  expect(server.smtpServer.mails).toMatchObject([{ subject: 'Your Tafaddal sign-in code' }]);
});

it('stores neither the code nor the address', async () => {
  const { email, code } = await requestCode();
  const { docs } = await server.db.collection('signInCodes').get();
  const storedValues = docs.flatMap((document) => [document.id, ...Object.values(document.data())]);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(email);
});

it('ignores an Auth account that a client created with the same address', async () => {
  const request = await requestCode();
  const { uid } = await server.dependencies.auth.createUser({ email: request.email });
  expect(await signIn(request)).not.toBe(uid);
});

it('refuses a used code', async () => {
  const request = await requestCode();
  await signIn(request);
  await expectRefusal(signIn(request), 'code_expired');
});

it('refuses a code after 10 minutes', async () => {
  const request = await requestCode();
  server.clock.advance(10 * MINUTE_MS);
  await expectRefusal(signIn(request), 'code_expired');
});

it('refuses the correct code after 5 wrong attempts, the last of which run in parallel', async () => {
  const { email, code, wrongCode } = await requestCode();
  const submitWrongCode = () => getOutcome(signIn({ email, code: wrongCode }));
  for (let attempt = 0; attempt < 4; attempt++) expect(await submitWrongCode()).toBe('code_incorrect');
  const reasons = await Promise.all([submitWrongCode(), submitWrongCode(), submitWrongCode()]);
  expect(reasons.sort()).toEqual(['code_attempts_exceeded', 'code_attempts_exceeded', 'code_incorrect']);
  await expectRefusal(signIn({ email, code }), 'code_attempts_exceeded');
});

it('refuses all codes after 20 wrong attempts in a day', async () => {
  const email = 'guessed@example.com';
  for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
    const { wrongCode } = await requestCode(email);
    for (let attempt = 0; attempt < 5; attempt++) {
      await expectRefusal(signIn({ email, code: wrongCode }), 'code_incorrect');
    }
  }
  await expectRefusal(signIn(await requestCode(email)), 'rate_limited');
});

it('sends at most 10 codes an hour to one address', async () => {
  const email = 'frequent@example.com';
  for (let codeIndex = 0; codeIndex < 10; codeIndex++) await requestCode(email);
  await expectRefusal(requestCode(email), 'rate_limited');
  server.clock.advance(HOUR_MS);
  await requestCode(email);
  expect(server.smtpServer.mails).toHaveLength(11);
});

it('reports a mail that the SMTP server refuses', async () => {
  server.smtpServer.enqueueResponse({ responseCode: 451 });
  await expectRefusal(requestCode(), 'mail_unavailable');
});

it.each(['', 'owner', 'a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com'])(
  'refuses email=%j',
  async (email) => {
    await expectRefusal(server.call('requestCode', { email }), 'invalid_input');
    expect(server.smtpServer.mails).toEqual([]);
  },
);
