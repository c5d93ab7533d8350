import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../ports/dependencies';
import { useToast } from '../ui/toast';
import { useApiClient } from './sync-provider';
import { useOfflineReason } from './use-is-offline';

/** Downloads a PDF from the API and opens the share sheet. */
export function useSharePdf(): UseMutationResult<void, Error, { url: string; fileName: string }> {
  const { sharing } = useDependencies();
  const client = useApiClient();
  const toast = useToast();
  const offlineReason = useOfflineReason('download the PDF');

  return useMutation({
    mutationFn: async (file) =>
      sharing.shareRemoteFile({
        ...file,
        headers: { Authorization: `Bearer ${await client.getToken()}` },
        mimeType: 'application/pdf',
      }),
    onError: () => toast.showError(offlineReason ?? 'The PDF could not be downloaded. Try again.'),
  });
}
