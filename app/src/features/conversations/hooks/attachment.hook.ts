import { MINUTE_MS, type Attachment } from '@tafaddal/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type QueryFunctionContext,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast.store';
import { downloadAttachment } from '@/features/attachments/services/file-transfer';
import { useFirebase } from '@/infrastructure/dependencies';
import { getProjectKey } from '@/infrastructure/firestore/query-definition';
import { useProject } from '@/infrastructure/session/session.hook';
import { deleteLocalFile, openLocalFile, writeLocalFile } from '../services/local-files';

function deleteFileWithEntry({ client, queryKey }: QueryFunctionContext, uri: string): void {
  const entry = client.getQueryCache().find({ queryKey });
  const unsubscribe = client.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'removed' || query !== entry) return;
    unsubscribe();
    deleteLocalFile(uri);
  });
}

function useDownloadOptions(attachment: Attachment): FetchQueryOptions<string> {
  const firebase = useFirebase();
  return {
    queryKey: [...getProjectKey(useProject().id), 'attachments', attachment.url],
    async queryFn(context) {
      const uri = writeLocalFile(attachment, await downloadAttachment(firebase, attachment));
      deleteFileWithEntry(context, uri);
      return uri;
    },
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
  };
}

/** Downloads `attachment` and returns the URI of its local copy, which lives as long as its cache entry. */
export function useAttachmentUri(attachment: Attachment, enabled = true): UseQueryResult<string> {
  return useQuery({ ...useDownloadOptions(attachment), enabled });
}

/** Opens the share sheet on a phone, and saves the file in a browser. */
export function useOpenAttachment(attachment: Attachment): { openAttachment: () => void; isOpening: boolean } {
  const client = useQueryClient();
  const downloadOptions = useDownloadOptions(attachment);
  const { mutate, isPending } = useMutation({
    mutationFn: async () => openLocalFile(await client.fetchQuery(downloadOptions), attachment),
    onError: showErrorToast,
  });
  return { openAttachment: () => mutate(), isOpening: isPending };
}
