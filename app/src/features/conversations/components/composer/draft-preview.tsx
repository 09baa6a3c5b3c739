import { getMediaType } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Column, Row } from '@/components/ui/stack';
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import { updateDraft, type Draft, type DraftTarget } from '@/features/conversations/services/drafts.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { UnsentFile } from '../attachments/unsent-file';
import { MessageQuote } from '../messages/message-quote';
import { useStyles } from './composer-tools.styles';

function DraftFile({ file, target }: { file: OutgoingFile; target: DraftTarget }): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const mediaType = getMediaType(file.mime);
  const label = t(`composer.remove.${mediaType}`);
  const removeFile = (): void =>
    updateDraft(target, ({ files }) => ({ files: files.filter((other) => other !== file) }));
  if (mediaType === 'image' && file.uri) {
    return (
      <Pressable aria-label={label} feedback="dim" onPress={removeFile}>
        <UnsentFile file={file} imageStyle={styles.thumbnail} />
        <View style={styles.removeMark}>
          <Icon name="close-circle" />
        </View>
      </Pressable>
    );
  }
  return (
    <Row style={styles.file}>
      <View style={styles.file}>
        <UnsentFile file={file} />
      </View>
      <IconButton icon="close" color="textMuted" label={label} onPress={removeFile} />
    </Row>
  );
}

/** What will be sent with the typed text. */
export function DraftPreview({
  target,
  files,
  quote,
}: Pick<Draft, 'files' | 'quote'> & { target: DraftTarget }): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.inset}>
      {quote && (
        <Row>
          <Column flex>
            <MessageQuote message={quote} />
          </Column>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('composer.remove.quote')}
            onPress={() => updateDraft(target, () => ({ quote: undefined }))}
          />
        </Row>
      )}
      {files.length > 0 && (
        <Row gap="sm" wrap>
          {files.map((file) => (
            <DraftFile key={file.attachmentId} file={file} target={target} />
          ))}
        </Row>
      )}
    </Column>
  );
}
