import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../ports/sharing';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export const expoSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareRemoteFile({ url, headers, fileName, mimeType }) {
    // An invoice number such as 2027/0014 must not become a path.
    const destination = new File(Paths.cache, fileName.replace(/[^\w.-]/g, '-'));
    const file = await File.downloadFileAsync(url, destination, {
      headers,
      idempotent: true,
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    await shareAsync(file.uri, { mimeType });
  },
};
