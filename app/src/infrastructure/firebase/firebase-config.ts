export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  appId?: string;
  authDomain?: string;
}

const FIELD_PATTERNS = { apiKey: /./, projectId: /^[a-z][a-z0-9-]+$/ };

function parseJson(json: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(json));
  } catch (cause) {
    throw new Error('EXPO_PUBLIC_FIREBASE_CONFIG is invalid: expected JSON with quoted keys', { cause });
  }
}

/**
 * Parses the value of `EXPO_PUBLIC_FIREBASE_CONFIG`, which is the Firebase web app's configuration as JSON.
 * It runs at start-up, before zod has loaded.
 */
export function parseFirebaseConfig(json: string | undefined): FirebaseConfig {
  if (!json) throw new Error('EXPO_PUBLIC_FIREBASE_CONFIG is missing; expected the Firebase web app config as JSON');
  const config = parseJson(json);
  for (const [field, pattern] of Object.entries(FIELD_PATTERNS)) {
    const value = config[field];
    if (typeof value !== 'string' || !pattern.test(value)) {
      throw new Error(`EXPO_PUBLIC_FIREBASE_CONFIG is invalid: ${field}=${value} must match ${pattern}`);
    }
  }
  const { apiKey, projectId, appId, authDomain } = config;
  return { apiKey, projectId, appId, authDomain } as FirebaseConfig;
}
