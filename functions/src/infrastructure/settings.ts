import * as z from 'zod';

export const SECRET_NAMES = [
  'AI_API_KEY',
  'SMTP_URL',
  'SIGNING_SECRET',
  'ENCRYPTION_SECRET',
  'VAPID_PRIVATE_KEY',
  'META_APP_SECRET',
];

export function isLoopbackUrl(url: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);
}

const textSchema = z.string('is missing').trim().min(1, 'is missing');

const secretSchema = textSchema.pipe(z.string().min(16, 'must have at least 16 characters'));

const baseUrlSchema = textSchema
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an HTTP(S) URL', abort: true }))
  .refine((url) => /^https:/i.test(url) || isLoopbackUrl(new URL(url)), {
    error: 'must use HTTPS unless its host is a loopback address',
    when: ({ issues }) => issues.length === 0,
  })
  .transform((url) => url.replace(/\/+$/, ''));

export const aiSettingsSchema = z.object({
  AI_BASE_URL: baseUrlSchema,
  AI_API_KEY: textSchema,
  AI_MODEL: textSchema,
  AI_RESPONSE_FORMAT: z
    .enum(['json_schema', 'json_object'], 'must be json_schema or json_object')
    .default('json_schema'),
  // The app waits 45 seconds for an operation that calls the AI service.
  AI_TIMEOUT_SECONDS: z.coerce.number('must be an integer from 1 to 40').int().min(1).max(40).default(15),
  AI_REASONING_EFFORT: z
    .enum(['none', 'minimal', 'low', 'medium', 'high'], 'must be none, minimal, low, medium or high')
    .optional(),
});

export type AiSettings = z.infer<typeof aiSettingsSchema>;

const metaIdSchema = z.string().trim().regex(/^\d*$/, 'must have only digits').optional();

/** The deployment's own Meta app. Without `META_APP_ID`, businesses connect with the credentials of their own. */
const metaAppSettingsSchema = z.object({
  META_APP_ID: metaIdSchema,
  META_APP_SECRET: z.string().trim().default(''),
  META_VERIFY_TOKEN: z.string().trim().default(''),
  META_WHATSAPP_CONFIG_ID: metaIdSchema,
  META_MESSENGER_CONFIG_ID: metaIdSchema,
  META_INSTAGRAM_CONFIG_ID: metaIdSchema,
  META_DIALOG_URL: baseUrlSchema.default('https://www.facebook.com/v26.0/dialog/oauth'),
  META_SIGNUP_EXTRAS: z
    .string()
    .regex(/^\{.*\}$/, 'must be a JSON object')
    .default('{"version":"v5"}'),
  META_HUMAN_AGENT_APPROVED: z.stringbool('must be true or false').default(false),
});

export const settingsSchema = z.object({
  ...aiSettingsSchema.shape,
  AI_PROVIDER_NAME: textSchema,
  SMTP_URL: textSchema.pipe(
    z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: textSchema.pipe(z.string().includes('@', 'must contain an e-mail address')),
  FUNCTIONS_URL: baseUrlSchema,
  APP_URL: baseUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number('must be an integer from 0 to 5').int().min(0).max(5).default(0),
  SIGNING_SECRET: secretSchema,
  ENCRYPTION_SECRET: secretSchema,
  META_GRAPH_URL: baseUrlSchema.default('https://graph.facebook.com/v26.0'),
  INSTAGRAM_GRAPH_URL: baseUrlSchema.default('https://graph.instagram.com/v26.0'),
  ...metaAppSettingsSchema.shape,
  VAPID_PUBLIC_KEY: z
    .string()
    .trim()
    .regex(/^([\w-]{87})?$/, 'must have 87 base64url characters')
    .optional(),
  VAPID_PRIVATE_KEY: z.string().trim().optional(),
});

// Firebase deploys only if every secret exists, so the secret of an unused feature may be any placeholder.
const deploymentSchema = settingsSchema
  .refine(
    ({ VAPID_PUBLIC_KEY, VAPID_PRIVATE_KEY = '' }) => !VAPID_PUBLIC_KEY || /^[\w-]{43}$/.test(VAPID_PRIVATE_KEY),
    { path: ['VAPID_PRIVATE_KEY'], error: 'must have 43 base64url characters' },
  )
  .refine(({ META_APP_ID, META_APP_SECRET }) => !META_APP_ID || /^[\da-f]{32}$/.test(META_APP_SECRET), {
    path: ['META_APP_SECRET'],
    error: 'must have 32 hexadecimal characters',
  })
  .refine(({ META_APP_ID, META_VERIFY_TOKEN }) => !META_APP_ID || /^.{16,128}$/.test(META_VERIFY_TOKEN), {
    path: ['META_VERIFY_TOKEN'],
    error: 'must have 16 to 128 characters',
  });

export type Settings = z.infer<typeof settingsSchema>;

const migrationSettingsSchema = z.object({ GCLOUD_PROJECT: textSchema, ENCRYPTION_SECRET: secretSchema });

type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid setting. It omits the values, since some are secrets. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // A blank line in a .env file, such as `AI_REASONING_EFFORT=`, leaves its setting unset.
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(deploymentSchema, environment);
}

export function parseMigrationSettings(environment: Environment): z.infer<typeof migrationSettingsSchema> {
  return parseEnvironment(migrationSettingsSchema, environment);
}
