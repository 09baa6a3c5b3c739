import { expect, it } from 'vitest';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  AI_BASE_URL: 'https://ai.example.com/v1/',
  AI_API_KEY: 'key',
  AI_MODEL: 'model',
  AI_PROVIDER_NAME: 'Example AI',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
  FUNCTIONS_URL: 'http://127.0.0.1:5001/example',
  APP_URL: 'https://app.example.com',
  SIGNING_SECRET: '0123456789abcdef',
  ENCRYPTION_SECRET: 'fedcba9876543210',
};

it('applies defaults and removes a trailing slash', () => {
  expect(parseSettings(ENVIRONMENT)).toMatchObject({
    AI_BASE_URL: 'https://ai.example.com/v1',
    AI_RESPONSE_FORMAT: 'json_schema',
    AI_TIMEOUT_SECONDS: 15,
  });
});

it('treats a blank optional setting as unset', () => {
  const blankSettings = { AI_REASONING_EFFORT: '', AI_TIMEOUT_SECONDS: ' ', META_HUMAN_AGENT_APPROVED: '' };
  expect(parseSettings({ ...ENVIRONMENT, ...blankSettings })).toEqual(parseSettings(ENVIRONMENT));
});

it.each([
  [{ AI_MODEL: undefined, MAIL_FROM: ' ' }, 'AI_MODEL is missing; MAIL_FROM is missing'],
  [{ AI_TIMEOUT_SECONDS: '15000' }, 'AI_TIMEOUT_SECONDS must be an integer from 1 to 40'],
  [
    { VAPID_PUBLIC_KEY: 'short', VAPID_PRIVATE_KEY: 'A'.repeat(43) },
    'VAPID_PUBLIC_KEY must have 87 base64url characters',
  ],
  [
    { VAPID_PUBLIC_KEY: 'A'.repeat(87), VAPID_PRIVATE_KEY: 'none' },
    'VAPID_PRIVATE_KEY must have 43 base64url characters',
  ],
  [
    { META_APP_ID: '42', META_APP_SECRET: 'none' },
    'META_APP_SECRET must have 32 hexadecimal characters; META_VERIFY_TOKEN must have 16 to 128 characters',
  ],
  [{ APP_URL: undefined }, 'APP_URL is missing'],
  [{ APP_URL: 'app.example.com' }, 'APP_URL must be an HTTP(S) URL'],
  [{ AI_BASE_URL: 'http://127.0.0.1.example.com' }, 'AI_BASE_URL must use HTTPS unless its host is a loopback address'],
  [{ SMTP_URL: 'https://user:password@example.com' }, 'SMTP_URL must be an smtp:// or smtps:// URL'],
  [{ SIGNING_SECRET: 'short' }, 'SIGNING_SECRET must have at least 16 characters'],
  [{ ENCRYPTION_SECRET: undefined }, 'ENCRYPTION_SECRET is missing'],
])('names the problem with %j', (overrides, problem) => {
  expect(() => parseSettings({ ...ENVIRONMENT, ...overrides })).toThrow(new Error(`Invalid settings: ${problem}`));
});
