import { LIMITS, OperationError, type EncodedFile, type ImportKind, type OperationOutput } from '@tafaddal/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { getDocumentAsync } from 'expo-document-picker';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { readFileAsBase64 } from '@/infrastructure/files/device-files';

export type Preview = OperationOutput<'previewImport'>;

type ImportSource = { type: 'file' } | { type: 'text'; text: string };

/** Offers every file type: Android has no single type for CSV, and the server names the cause of a refusal. */
async function pickFile(): Promise<EncodedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > LIMITS.importFileBytes) {
    throw new OperationError('import_file_too_large', `size=${asset.size} exceeds ${LIMITS.importFileBytes}`);
  }
  return { fileName: asset.name, contentBase64: await readFileAsBase64(asset.uri) };
}

function encodeText(text: string): EncodedFile {
  return { fileName: 'pasted.txt', contentBase64: fromByteArray(new TextEncoder().encode(text)) };
}

/** The result is null if the user closes the file picker. */
export function useImportPreview(kind: ImportKind): UseMutationResult<Preview | null, Error, ImportSource> {
  const previewImport = useOperation('previewImport');
  return useMutation({
    async mutationFn(source) {
      const file = source.type === 'file' ? await pickFile() : encodeText(source.text);
      return file && previewImport.mutateAsync({ kind, ...file });
    },
  });
}
