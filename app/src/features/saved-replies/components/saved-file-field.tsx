import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import { pickDocuments, pickPhotos, type PickedFile } from '@/features/attachments/services/pick-files';
import { prepareFile } from '@/features/attachments/services/prepare-file';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function SavedFileField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation(['savedReplies', 'attachments']);
  const { value: file, onChange } = useFormField<OutgoingFile | null>(name);
  const [errorText, setErrorText] = useState<string>();

  async function selectFile(selection: Promise<PickedFile[]>): Promise<void> {
    try {
      const [pickedFile] = await selection;
      const result = pickedFile && (await prepareFile(pickedFile, null));
      setErrorText(result?.refusalText);
      if (result?.file) onChange(result.file);
    } catch (error) {
      setErrorText(getErrorMessage(error));
    }
  }

  return (
    <Section title={t('editor.file')} description={file ? undefined : t('editor.fileHint')}>
      {file ? (
        <Row gap="md">
          <IconTile icon={file.fileName ? 'document-outline' : 'image-outline'} />
          <Column flex>
            <Text numberOfLines={2}>{file.fileName ?? t('attachments:picker.photos')}</Text>
          </Column>
          <IconButton icon="close" color="textMuted" label={t('editor.removeFile')} onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Row gap="sm" wrap>
          <Button
            variant="secondary"
            size="compact"
            icon="image-outline"
            label={t('attachments:picker.photos')}
            onPress={() => selectFile(pickPhotos(1))}
          />
          <Button
            variant="secondary"
            size="compact"
            icon="document-outline"
            label={t('attachments:picker.document')}
            onPress={() => selectFile(pickDocuments(['*/*'], 1))}
          />
        </Row>
      )}
      {errorText && <Notice tone="danger" message={errorText} />}
    </Section>
  );
}
