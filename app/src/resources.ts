import { ar } from './resources.ar';
import { en } from './resources.en';

/**
 * One namespace per feature. The English texts define the keys; see translation-types.ts.
 * For types and tests: the app loads a language only when it is used.
 */
export const resources = { ar, en };
