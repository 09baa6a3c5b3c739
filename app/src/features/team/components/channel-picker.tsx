import { getChannelScope, includesChannels, LIMITS, type Grant } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Column } from '@/components/ui/stack';
import { useChannelLabel } from '@/infrastructure/i18n/channel-label.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { useStyles } from './permission-switches.styles';

export function ChannelPicker({ grant, onChange }: { grant: Grant; onChange: (grant: Grant) => void }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'channels' });
  const styles = useStyles();
  const grantorScope = getChannelScope(useMember());
  const { data: channels = [] } = useChannels();
  const getChannelLabel = useChannelLabel(channels);
  const selectedIds = grant.channelIds ?? [];
  const isAtLimit = selectedIds.length >= LIMITS.channelsPerGrant;
  if (channels.length < 2 && !grant.channelIds) return null;

  function toggleChannel(channelId: string): void {
    const channelIds = selectedIds.includes(channelId)
      ? selectedIds.filter((id) => id !== channelId)
      : [...selectedIds, channelId].sort();
    if (channelIds.length > 0) onChange({ ...grant, channelIds });
  }

  function getHint(): string {
    if (grantorScope) return t('notHeld');
    if (isAtLimit) return t('limit', { limit: LIMITS.channelsPerGrant });
    return t(grant.channelIds ? 'selectedHint' : 'allHint');
  }

  return (
    <Column style={styles.channels}>
      <Field label={t('label')} hint={getHint()}>
        <ChipRow wrap label={t('label')}>
          <Chip
            label={t('all')}
            isSelected={!grant.channelIds}
            disabled={grantorScope !== null}
            onPress={() => onChange({ ...grant, channelIds: null })}
          />
          {channels.map((channel) => {
            const isSelected = selectedIds.includes(channel.id);
            return (
              <Chip
                key={channel.id}
                label={getChannelLabel(channel)}
                channelKind={channel.kind}
                isSelected={isSelected}
                disabled={!isSelected && (isAtLimit || !includesChannels(grantorScope, [channel.id]))}
                onPress={() => toggleChannel(channel.id)}
              />
            );
          })}
        </ChipRow>
      </Field>
    </Column>
  );
}
