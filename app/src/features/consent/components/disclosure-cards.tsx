import { isolateText, type AiDisclosure } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';

/** Whose consent is asked for: the project's, which only its owner gives, or a member's own. */
export type ConsentScope = 'project' | 'member';

const TOPICS = [
  { name: 'recipient', icon: 'cloud-outline', tone: 'primary' },
  { name: 'sent', icon: 'arrow-up-circle-outline', tone: 'warning' },
  { name: 'neverSent', icon: 'lock-closed-outline', tone: 'success' },
  { name: 'withdrawal', icon: 'hand-left-outline', tone: 'primary' },
] as const;

export function DisclosureCards({ disclosure, scope }: { disclosure: AiDisclosure; scope: ConsentScope }): ReactNode {
  const { t } = useTranslation('consent');
  const { type: projectType } = useProject();
  const descriptions = {
    recipient: isolateText(`${disclosure.providerName} (${disclosure.providerHost})`),
    sent: t(`disclosure.sent.${scope === 'project' ? projectType : scope}`),
    neverSent: `${t(`disclosure.neverSent.${scope}`)} ${t('disclosure.neverSent.redaction')}`,
    withdrawal: t(`disclosure.withdrawal.${scope}`),
  };
  return (
    <Column gap="sm">
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Column flex>
              <Text variant="label">{t(`disclosure.${name}.title`)}</Text>
              <Text variant="secondary" color="textMuted">
                {descriptions[name]}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
