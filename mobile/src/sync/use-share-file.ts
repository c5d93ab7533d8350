import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../ports/dependencies';
import { useApiClient } from './sync-provider';

export type FileSharing = UseMutationResult<void, Error, { url: string; fileName: string }>;

/** Downloads a file from the API and opens the share sheet with it. */
export function useShareFile(mimeType: string, onError?: () => void): FileSharing {
  const { sharing } = useDependencies();
  const client = useApiClient();

  return useMutation({
    mutationFn: async (file) => {
      const headers = { Authorization: `Bearer ${await client.getToken()}` };
      await sharing.shareRemoteFile({ ...file, headers, mimeType });
    },
    onError,
  });
}
