import { getRecordsPermission, hasAccess, type AssistantAnswer } from '@tafaddal/domain';
import type { AssistantRequest } from '../assistant-request';

export function describeCapabilities({ intent, project, caller, texts }: AssistantRequest): AssistantAnswer {
  const opening = intent.intent === 'greeting' ? texts.greeting : texts.unsupported;
  const permissions = (['inbox', 'orders', 'appointments'] as const).filter(
    (permission) => ['inbox', getRecordsPermission(project.type)].includes(permission) && hasAccess(caller, permission),
  );
  if (permissions.length === 0) return { text: `${opening} ${texts.noCapabilities}`, cards: [] };
  const lines = [...permissions, 'contacts' as const].map((capability) => `• ${texts.capabilities[capability]}`);
  return { text: [`${opening} ${texts.capabilityIntroduction}`, ...lines].join('\n'), cards: [] };
}
