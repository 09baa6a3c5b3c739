import type { ImportKind, ImportRow } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useImportPreview } from '../hooks/import-preview.hook';
import { PreviewList } from './preview-list';
import type { RowFormatter } from './preview-rows';
import { SampleButton } from './sample-button';

interface ImportSheetProps<Row extends ImportRow> {
  kind: ImportKind;
  /** Receives the rows of `kind`. */
  formatRow: RowFormatter<Row>;
  onImported: () => void;
  onClose: () => void;
}

/** Takes a file or pasted cells, and then shows what importing them would change. */
export function ImportSheet<Row extends ImportRow>({
  kind,
  formatRow,
  onImported,
  onClose,
}: ImportSheetProps<Row>): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const projectType = useProject().type;
  const subject = kind === 'faq' ? kind : projectType;
  const [pastedText, setPastedText] = useState('');
  const reading = useImportPreview(kind);
  const preview = reading.data;
  const changeCount = preview?.changes.filter(({ type }) => type !== 'unchanged').length ?? 0;
  const commit = useOperation('commitImport', {
    onSuccess() {
      showToast({ message: t('imported', { count: changeCount }) });
      onImported();
      onClose();
    },
  });
  const error = reading.error ?? commit.error;
  const hasPastedText = pastedText.trim() !== '';
  const sheetProps = {
    title: t(`titles.${subject}`),
    isDirty: hasPastedText && !commit.isPending,
    footerNotice: error && <Notice tone="danger" message={getErrorMessage(error)} />,
    // Closing during the import would hide its failure.
    onClose: () => !commit.isPending && onClose(),
  };

  function discardPreview(): void {
    commit.reset();
    reading.reset();
  }

  if (preview) {
    return (
      <Sheet
        {...sheetProps}
        layout="fill"
        footer={
          <>
            <Button
              flex
              label={changeCount > 0 ? t('submit', { count: changeCount }) : t('noChanges')}
              disabled={changeCount === 0}
              isLoading={commit.isPending}
              onPress={() => commit.mutate({ kind, rows: preview.rows })}
            />
            <Button
              variant="secondary"
              label={t('common:actions.back')}
              disabled={commit.isPending}
              onPress={discardPreview}
            />
          </>
        }
      >
        <PreviewList preview={preview} formatRow={formatRow} />
      </Sheet>
    );
  }

  const pendingSourceType = reading.isPending && reading.variables.type;
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          flex
          label={t('preview')}
          disabled={!hasPastedText}
          isLoading={pendingSourceType === 'text'}
          onPress={() => reading.mutate({ type: 'text', text: pastedText })}
        />
      }
    >
      <Text color="textMuted">{`${t(`columns.${subject}`)} ${t('updateHint')}`}</Text>
      <Column gap="xs">
        <Button
          variant={hasPastedText ? 'secondary' : 'primary'}
          icon="document-attach-outline"
          label={t('chooseFile')}
          isLoading={pendingSourceType === 'file'}
          onPress={() => reading.mutate({ type: 'file' })}
        />
        <SampleButton kind={kind} />
      </Column>
      <TextField
        label={t('paste')}
        hint={t('pasteHint')}
        multiline
        lineCount={6}
        autoCorrect={false}
        value={pastedText}
        onChangeText={setPastedText}
      />
    </Sheet>
  );
}
