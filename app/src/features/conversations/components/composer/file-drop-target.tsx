import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useLayerStore } from '@/components/ui/layer.store';
import { Text } from '@/components/ui/text';
import { attachFiles } from '@/features/conversations/services/attach-files';
import type { ReplyTarget } from '@/features/conversations/services/drafts.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './composer-tools.styles';

/** For browsers only. Attaches the files that are pasted or dropped anywhere while the conversation is in front. */
export function FileDropTarget({ target }: { target: ReplyTarget }): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const [isDragging, setIsDragging] = useState(false);
  const isCovered = useLayerStore(({ layers }) => layers.length > 0);
  const isActive = useIsFocused() && !isCovered;

  useEffect(() => {
    if (!isActive) return;
    function receiveFiles(event: Event, transfer: DataTransfer | null): void {
      setIsDragging(false);
      if (!transfer?.files.length) return;
      event.preventDefault();
      const files = Array.from(transfer.files, (file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type,
        size: file.size,
      }));
      void attachFiles(target, files);
    }
    function handlePaste(event: ClipboardEvent): void {
      // Word and Excel add a picture of the copied text.
      const isRichText = ['text/plain', 'text/html'].every((type) => event.clipboardData?.getData(type));
      if (!isRichText) receiveFiles(event, event.clipboardData);
    }
    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    }
    const controller = new AbortController();
    const options = { signal: controller.signal };
    document.addEventListener('paste', handlePaste, options);
    document.addEventListener('dragover', handleDragOver, options);
    document.addEventListener('dragleave', (event) => event.relatedTarget ?? setIsDragging(false), options);
    document.addEventListener('drop', (event) => receiveFiles(event, event.dataTransfer), options);
    return () => controller.abort();
  }, [isActive, target]);

  if (!isDragging) return null;
  return (
    <View style={styles.dropHint}>
      <Icon name="attach" color="primary" />
      <Text color="primary" weight="semibold">
        {t('composer.dropHint')}
      </Text>
    </View>
  );
}
