import { useNavigation } from '@react-navigation/native';
import { DAY_MS, hasProvider, isolateText } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { createUserStore } from '@/infrastructure/storage/user-storage';
import { useTheme } from '@/theme/theme.hook';

const NOTICE_LIFETIME_MS = 30 * DAY_MS;

/** The `ownershipReceivedAt` whose notice was dismissed on this device, by project id. */
const useDismissalStore = createUserStore<Record<string, number>>('dismissedOwnershipNotices', {});

function OwnershipBanner({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'ownership' });
  const { spacing } = useTheme();
  const navigation = useNavigation();
  const projectName = isolateText(useProject().name);
  const hasChannelKeys = useChannels().data?.some(({ kind, connected }) => connected && hasProvider(kind));
  return (
    <View style={{ marginBottom: spacing.sm }}>
      <Notice
        variant="banner"
        tone="primary"
        icon="key-outline"
        title={t('title', { projectName })}
        message={t(hasChannelKeys ? 'renewKeys' : 'message')}
        action={
          hasChannelKeys ? { label: t('viewChannels'), onPress: () => navigation.navigate('Channels') } : undefined
        }
        onDismiss={onDismiss}
      />
    </View>
  );
}

/** A banner that tells a member that a transfer has made them the owner. */
export function OwnershipNotice(): ReactNode {
  const { projectId, role, ownershipReceivedAt } = useMember();
  const dismissedTime = useDismissalStore((state) => state[projectId]);
  const [mountTime] = useState(Date.now);
  const receivedTime = ownershipReceivedAt?.getTime() ?? 0;
  if (role !== 'owner' || receivedTime === dismissedTime || mountTime - receivedTime > NOTICE_LIFETIME_MS) return null;
  return <OwnershipBanner onDismiss={() => useDismissalStore.setState({ [projectId]: receivedTime })} />;
}
