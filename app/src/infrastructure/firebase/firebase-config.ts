import * as z from 'zod';

const firebaseConfigSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().regex(/^[a-z][a-z0-9-]+$/),
  appId: z.string().optional(),
  authDomain: z.string().optional(),
});
export type FirebaseConfig = z.infer<typeof firebaseConfigSchema>;

/** Parses the value of `EXPO_PUBLIC_FIREBASE_CONFIG`, which is the Firebase web app's configuration as JSON. */
export function parseFirebaseConfig(json: string | undefined): FirebaseConfig {
  if (!json) throw new Error('EXPO_PUBLIC_FIREBASE_CONFIG is missing; expected the Firebase web app config as JSON');
  try {
    return firebaseConfigSchema.parse(JSON.parse(json));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : 'expected JSON with quoted keys';
    throw new Error(`EXPO_PUBLIC_FIREBASE_CONFIG is invalid: ${detail}`, { cause: error });
  }
}
