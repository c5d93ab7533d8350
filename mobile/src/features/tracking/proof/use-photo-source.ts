import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import { useApiClient } from '../../../sync/sync-provider';
import { getPhotoPath } from '../tracking.api';

/** Undefined until the token has been read. The token stays out of the query cache, which is persisted. */
export function usePhotoSource(deliveryId: string, photoId: string): ImageSource | undefined {
  const { baseUrl, getToken } = useApiClient();
  const [source, setSource] = useState<ImageSource>();

  useEffect(() => {
    const uri = baseUrl + getPhotoPath(deliveryId, photoId);
    // Without a token the request is refused, and the image reports that it failed to load.
    void getToken()
      .catch(() => null)
      .then((token) => setSource({ uri, headers: { Authorization: `Bearer ${token ?? ''}` } }));
  }, [baseUrl, getToken, deliveryId, photoId]);

  return source;
}
