import { isolateText, type AiDisclosure } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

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
  const recipient = isolateText(`${disclosure.providerName} (${disclosure.providerHost})`);
  return (
    <Column gap="sm">
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Column flex>
              <Text variant="label">{t(`disclosure.${name}.title`)}</Text>
              <Text variant="secondary" color="textMuted">
                {name === 'recipient' ? recipient : t(`disclosure.${name}.${scope}`)}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
