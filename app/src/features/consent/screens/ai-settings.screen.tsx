import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { InlineControl } from '@/components/ui/inline-control';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { ApprovalSummary } from '../components/approval-summary';
import { ConsentRequiredNotice } from '../components/consent-notice';
import { DisclosureCards } from '../components/disclosure-cards';
import { EnableChannelsOffer } from '../components/enable-channels-offer';
import { UsageCard } from '../components/usage-card';
import { useAiDisclosure, useProjectConsentState } from '../hooks/ai-consent.hook';
import { useWithdrawConsent } from '../hooks/withdraw-consent.hook';

export function AiSettingsScreen({ navigation }: StackScreenProps<'AiSettings'>): ReactNode {
  const { t } = useTranslation(['consent', 'navigation']);
  const { aiConsentAt } = useProject();
  const isGranted = useProjectConsentState() === 'granted';
  const disclosureQuery = useAiDisclosure();
  const { withdrawConsent, isPending } = useWithdrawConsent();
  const channels = useChannels().data?.filter(({ connected }) => connected) ?? [];
  const activeCount = channels.filter(({ assistantEnabled }) => isGranted && assistantEnabled).length;

  return (
    <Screen header={<ScreenHeader title={t('navigation:titles.AiSettings')} onBack={navigation.goBack} />}>
      {isGranted && aiConsentAt ? <ApprovalSummary approvedAt={aiConsentAt} /> : <ConsentRequiredNotice />}
      {isGranted && channels.length > 0 && activeCount === 0 && <EnableChannelsOffer channels={channels} />}
      <UsageCard />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="chatbubbles-outline" />}
          title={t('settings.channels')}
          subtitle={
            channels.length > 0
              ? t('settings.activeChannels', { activeCount, channelCount: channels.length })
              : t('settings.noChannels')
          }
          hasChevron
          onPress={() => navigation.navigate('Channels')}
        />
        <ListRow
          leading={<IconTile icon="list-outline" />}
          title={t('navigation:titles.AiActivity')}
          subtitle={t('settings.activity')}
          hasChevron
          onPress={() => navigation.navigate('AiActivity')}
        />
      </RowGroup>
      {aiConsentAt && (
        <InlineControl>
          <Button
            label={t('withdraw.action')}
            variant="dangerOutline"
            isLoading={isPending}
            onPress={withdrawConsent}
          />
        </InlineControl>
      )}
      <Section title={t('settings.disclosure')}>
        <QueryState query={disclosureQuery}>
          {(disclosure) => <DisclosureCards disclosure={disclosure} scope="project" />}
        </QueryState>
      </Section>
    </Screen>
  );
}
