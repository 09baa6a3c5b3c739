import type { AiDisclosure } from '@tafaddal/domain';
import { createHashedId } from '../hash';
import type { Settings } from '../settings';

/** Increment when what is sent to the AI service changes. Every project must then approve again. */
const DISCLOSURE_VERSION = 1;

export function createAiDisclosure(settings: Pick<Settings, 'AI_BASE_URL' | 'AI_PROVIDER_NAME'>): AiDisclosure {
  const providerName = settings.AI_PROVIDER_NAME;
  const providerHost = new URL(settings.AI_BASE_URL).host;
  return {
    disclosureId: `v${DISCLOSURE_VERSION}-${createHashedId(providerName, providerHost)}`,
    providerName,
    providerHost,
  };
}
