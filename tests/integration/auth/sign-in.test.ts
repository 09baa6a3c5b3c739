import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { createHashedId } from '@tafaddal/functions/src/infrastructure/hash';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, getOutcome } from '../../support/expect-refusal';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function requestCode(email = `${randomUUID()}@example.com`, { deviceToken, clientIp } = {}) {
  await server.call('requestCode', { email, deviceToken }, { clientIp });
  const code = server.smtpServer.getLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

const verifyCode = (input, { deviceToken, clientIp } = {}) =>
  server.call('verifyCode', { ...input, deviceToken }, { clientIp });

async function signIn(input) {
  const { token } = await verifyCode(input);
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

async function guessUntilLockout(email, client) {
  for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
    const { wrongCode } = await requestCode(email, client);
    for (let attempt = 0; attempt < 5; attempt++) {
      await expectRefusal(verifyCode({ email, code: wrongCode }, client), 'code_incorrect');
    }
  }
}

const setCount = (name, subject, count) =>
  server.db.doc(`rateLimits/${createHashedId(name, subject)}`).update({ count });

it('locks out only the IP address that made 20 wrong attempts, and says for how long', async () => {
  const [stranger, owner] = [{ clientIp: 'stranger' }, { clientIp: 'owner' }];
  const request = await requestCode(undefined, owner);
  await guessUntilLockout(request.email, stranger);
  server.clock.advance(MINUTE_MS);
  await expect(verifyCode(await requestCode(request.email, stranger), stranger)).rejects.toMatchObject({
    details: { reason: 'rate_limited', retryAfterMs: DAY_MS - MINUTE_MS },
  });
  await verifyCode(request, owner);
});

it('gives an IP address 2 of the 5 attempts on a code that another requested', async () => {
  const { email, code, wrongCode } = await requestCode(undefined, { clientIp: 'owner' });
  for (const reason of ['code_incorrect', 'code_incorrect', 'code_attempts_exceeded']) {
    await expectRefusal(verifyCode({ email, code: wrongCode }, { clientIp: 'stranger' }), reason);
  }
  await verifyCode({ email, code }, { clientIp: 'owner' });
});

it('bounds all unknown IP addresses together, while a known device and a known IP address still sign in', async () => {
  const first = await requestCode();
  const { email } = first;
  const { deviceToken } = await verifyCode(first, { clientIp: 'shop' });
  const phone = { deviceToken, clientIp: 'carrier' };
  const phoneRequest = await requestCode(email, phone);

  const { wrongCode, code } = await requestCode(email, { clientIp: 'carrier' });
  await expectRefusal(verifyCode({ email, code: wrongCode }), 'code_incorrect');
  await setCount('wrongCodesPerDayPerEmail', email, 99);
  await expectRefusal(verifyCode({ email, code: wrongCode }), 'code_incorrect');
  const otherAccount = await verifyCode(await requestCode());
  await expectRefusal(verifyCode({ email, code }, otherAccount), 'rate_limited');
  await setCount('codesPerHourPerEmail', email, 50);
  await setCount('codesPerHourPerIp', 'carrier', 100);
  await expectRefusal(requestCode(email), 'rate_limited');

  expect(await verifyCode(phoneRequest, phone)).toMatchObject({ deviceToken });
  for (const client of [phone, { clientIp: 'shop' }]) await verifyCode(await requestCode(email, client), client);
});

it('exempts a device that registered with its session from the limits of unknown clients', async () => {
  const request = await requestCode();
  const { email } = request;
  const { deviceToken } = await server.call('registerDevice', {}, { userId: await signIn(request) });
  await setCount('codesPerHourPerEmail', email, 50);
  await expectRefusal(requestCode(email, { clientIp: 'hotel' }), 'rate_limited');
  const phone = { deviceToken, clientIp: 'hotel' };
  expect(await verifyCode(await requestCode(email, phone), phone)).toMatchObject({ deviceToken });
});

it('sends at most 10 codes an hour to one address for one client', async () => {
  const email = 'frequent@example.com';
  const client = { clientIp: 'frequent' };
  for (let codeIndex = 0; codeIndex < 10; codeIndex++) await requestCode(email, client);
  await expectRefusal(requestCode(email, client), 'rate_limited');
  await requestCode(email);
  server.clock.advance(HOUR_MS);
  await requestCode(email, client);
  expect(server.smtpServer.mails).toHaveLength(12);
});

it('keeps the delivered code and the hourly limits when the SMTP server refuses a mail', async () => {
  const client = { clientIp: 'outage' };
  const request = await requestCode(undefined, client);
  await setCount('codesPerHourPerIp', 'outage', 99);
  for (let attempt = 0; attempt < 10; attempt++) {
    server.smtpServer.enqueueResponse({ responseCode: 451 });
    await expectRefusal(requestCode(request.email, client), 'mail_unavailable');
  }
  await verifyCode(request, client);
});

it.each(['previous', 'unacknowledged'])(
  'accepts the %s code after a mail that SMTP did not acknowledge',
  async (key) => {
    const client = { clientIp: key };
    const previous = await requestCode(undefined, client);
    await setCount('codesPerHourPerIp', key, 99);
    server.smtpServer.enqueueResponse({ disconnect: true });
    const requests = { previous, unacknowledged: await requestCode(previous.email, client) };
    await expectRefusal(requestCode(previous.email, client), 'rate_limited');
    await verifyCode(requests[key], client);
    for (const request of Object.values(requests)) await expectRefusal(verifyCode(request, client), 'code_expired');
  },
);

it("does not extend the previous code's lifetime after an unacknowledged mail", async () => {
  const previous = await requestCode();
  server.clock.advance(9 * MINUTE_MS);
  server.smtpServer.enqueueResponse({ disconnect: true });
  await requestCode(previous.email);
  server.clock.advance(MINUTE_MS);
  await expectRefusal(signIn(previous), 'code_incorrect');
});

it.each(['', 'owner', 'a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com'])(
  'refuses email=%j',
  async (email) => {
    await expectRefusal(server.call('requestCode', { email }), 'invalid_input');
    expect(server.smtpServer.mails).toEqual([]);
  },
);
