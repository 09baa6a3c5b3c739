import { INVITATION_LIFETIME_DAYS, type Grant, type Principal } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { canOpenRoute } from '@/navigation/route-access';
import type { RouteName } from '@/navigation/routes';

const PREVIEWED_ROUTES: RouteName[] = [
  'Conversations',
  'Waiting',
  'Orders',
  'Calendar',
  'Assistant',
  'Analytics',
  'Performance',
  'BusinessSettings',
  'Catalog',
  'Faq',
  'SavedReplies',
  'Channels',
  'AiSettings',
  'Team',
  'AuditLog',
];

/** Lists the screens that `grant` opens, as decided by the route guards themselves. */
export function AccessPreview({ grant, isNewInvitation }: { grant: Grant; isNewInvitation: boolean }): ReactNode {
  const { t } = useTranslation(['team', 'navigation']);
  const { formatList } = useFormatters();
  const project = useProject();
  const member: Principal = { ...grant, userId: null, role: 'employee', status: 'active' };
  const routeNames = PREVIEWED_ROUTES.filter((routeName) => canOpenRoute({ member, project }, routeName));
  const titles = formatList(routeNames.map((routeName) => t(`navigation:titles.${routeName}`)));
  const note = isNewInvitation ? t('form.lifetime', { days: INVITATION_LIFETIME_DAYS }) : t('form.immediate');
  return (
    <Card variant="filled">
      <Text variant="secondary" color="textMuted" aria-live="polite">
        <Text variant="secondary" weight="semibold">
          {t('form.screens')}
        </Text>
        {` ${titles}.\n${note}`}
      </Text>
    </Card>
  );
}
