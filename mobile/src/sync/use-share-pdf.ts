import { useToast } from '../ui/toast';
import { useOfflineReason } from './use-is-offline';
import { type FileSharing, useShareFile } from './use-share-file';

/** Reports a failed download in a toast. */
export function useSharePdf(): FileSharing {
  const toast = useToast();
  const offlineReason = useOfflineReason('download the PDF');
  return useShareFile('application/pdf', () =>
    toast.showError(offlineReason ?? 'The PDF could not be downloaded. Try again.'),
  );
}
