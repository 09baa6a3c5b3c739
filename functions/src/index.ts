import { createDependencies } from './create-dependencies';
import { createFunctions } from './create-functions';
import { parseSettings, SECRET_NAMES } from './infrastructure/settings';

// An instance with an invalid setting must not start, so that its deployment fails. FUNCTION_TARGET is unset while
// the CLI lists the functions, when secrets are not available yet.
if (process.env.FUNCTION_TARGET) parseSettings(process.env);

export = createFunctions(() => createDependencies(parseSettings(process.env)), { secrets: SECRET_NAMES });
