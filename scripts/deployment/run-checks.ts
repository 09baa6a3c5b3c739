import type { Settings } from '@tafaddal/functions/src/infrastructure/settings';
import { checkAiService } from './check-ai-service';
import { checkMailLogin, checkMetaApp, checkVapidKeys } from './check-credentials';
import { checkFunctions } from './check-functions';
import type { CheckResult } from './check-result';

/** Returns each result by the name of its check. */
export async function runChecks(settings: Settings): Promise<Record<string, CheckResult>> {
  return {
    'Mail login': await checkMailLogin(settings),
    'AI service': await checkAiService(settings),
    'Meta app': await checkMetaApp(settings),
    'VAPID keys': checkVapidKeys(settings),
    ...(await checkFunctions(settings)),
  };
}
