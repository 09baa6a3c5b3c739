import { hasRemoteImage, type LinkPreview } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { openLink } from '@/components/ui/open-link';
import { MessageCard } from './message-card';
import { useStyles } from './message.styles';

export function LinkPreviewCard({ preview }: { preview: LinkPreview }): ReactNode {
  const styles = useStyles();
  const { url, title, image } = preview;
  const leading =
    image && !hasRemoteImage(preview) ? (
      <Image aria-hidden source={{ uri: image }} style={styles.thumbnail} />
    ) : (
      <IconTile icon="link" />
    );
  return (
    <MessageCard
      role="link"
      leading={leading}
      title={title}
      subtitle={new URL(url).hostname}
      onPress={() => openLink(url)}
    />
  );
}
