import { getRecordsPermission, hasAccess } from '@tafaddal/domain';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';

const TOPICS = [
  { permission: 'inbox', questionKeys: ['waiting', 'unread'] },
  { permission: 'orders', questionKeys: ['newOrders', 'latestOrder'] },
  { permission: 'appointments', questionKeys: ['todayAppointments', 'nextAppointment'] },
] as const;

/** `questions` can be sent as they are. `examples` name a customer or an order, so they are only shown. */
export function useSuggestions(): { questions: string[]; examples: string[] } {
  const { t } = useTranslation('assistant');
  const member = useMember();
  const projectPermissions = ['inbox', getRecordsPermission(useProject().type)];
  const topics = TOPICS.filter(
    ({ permission }) => projectPermissions.includes(permission) && hasAccess(member, permission),
  );
  const examples = topics.map(({ permission }) => t(`examples.${permission}`));
  return {
    questions: topics.flatMap(({ questionKeys }) => questionKeys.map((key) => t(`suggestions.${key}`))),
    examples: topics.length > 0 ? [t('examples.contact'), ...examples] : [],
  };
}
