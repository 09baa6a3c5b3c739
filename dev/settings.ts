import { aiSettingsSchema, parseSettings, type Settings } from '@tafaddal/functions/src/infrastructure/settings';
import { getFakeMetaSettings } from './fakes/graph/meta-app';
import { getPorts, getStackUrls, LOOPBACK_HOST } from './ports';

/** The settings that point the real adapters at the fakes of the stack at `portOffset`. */
export function getFakeServiceSettings(portOffset: number): Record<string, string> {
  const ports = getPorts(portOffset);
  const urls = getStackUrls(portOffset);
  return {
    AI_BASE_URL: `http://${LOOPBACK_HOST}:${ports.aiService}/v1`,
    AI_API_KEY: 'dev-ai-key',
    AI_MODEL: 'dev-model',
    AI_PROVIDER_NAME: 'Local AI',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'Tafaddal <no-reply@tafaddal.test>',
    FUNCTIONS_URL: urls.functions,
    APP_URL: urls.app,
    SIGNING_SECRET: 'dev-signing-secret',
    ENCRYPTION_SECRET: 'dev-encryption-secret',
    ...getFakeMetaSettings(`http://${LOOPBACK_HOST}:${ports.graphApi}`),
  };
}

/** If `environment` has `AI_BASE_URL`, its `AI_*` variables select a real AI service instead of the fake. */
export function createDevSettings(
  portOffset: number,
  host = LOOPBACK_HOST,
  environment: Record<string, string | undefined> = {},
): Settings {
  const aiSettingNames = environment.AI_BASE_URL ? [...Object.keys(aiSettingsSchema.shape), 'AI_PROVIDER_NAME'] : [];
  const aiSettings = Object.fromEntries(aiSettingNames.map((name) => [name, environment[name]]));
  const urls = getStackUrls(portOffset, host);
  return {
    ...parseSettings({ ...getFakeServiceSettings(portOffset), ...aiSettings }),
    // Set after parsing, which refuses plain HTTP to a LAN address.
    FUNCTIONS_URL: urls.functions,
    APP_URL: urls.app,
  };
}
