import { getMediaType } from '@tafaddal/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import { resolveFileUri } from '@/features/conversations/services/unsent-files';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { CONTENT_ICONS } from '../messages/message-appearance';
import { MessageCard } from '../messages/message-card';
import { PlayerControls, VoicePlayer } from './voice-player';

/** A file of a draft or a queued send. */
export function UnsentFile({ file, imageStyle }: { file: OutgoingFile; imageStyle?: ImageProps['style'] }): ReactNode {
  const { t } = useTranslation('conversations');
  const [uri, setUri] = useState<string>();
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  useEffect(() => void resolveFileUri(file).then(setUri), [file]);
  const mediaType = getMediaType(file.mime);
  const label = t(`contentTypes.${mediaType}`);
  const card = <MessageCard leading={<IconTile icon={CONTENT_ICONS[mediaType]} />} title={file.fileName ?? label} />;

  if (!file.uri || mediaType === 'document') return card;
  if (mediaType === 'image') return <Image aria-label={label} source={uri ? { uri } : undefined} style={imageStyle} />;
  if (isPlayerOpen && uri) return <VoicePlayer uri={uri} fallback={card} />;
  return <PlayerControls durationSeconds={file.durationSeconds} onPress={() => setIsPlayerOpen(true)} />;
}
