import type { LinkPreview } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { openLink } from '@/components/ui/open-link';
import { MessageCard } from './message-card';
import { useStyles } from './message.styles';

export function LinkPreviewCard({ preview: { url, title, image } }: { preview: LinkPreview }): ReactNode {
  const styles = useStyles();
  const [failedImage, setFailedImage] = useState<string>();
  const leading =
    image && image !== failedImage ? (
      <Image aria-hidden source={{ uri: image }} onError={() => setFailedImage(image)} style={styles.thumbnail} />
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
