import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

/** The path of a link to a record, after a web origin or the app's scheme. */
const RECORD_PATH = /\/(deliveries|invoices|trips)\/[\w/-]+/;

/** The guards drop a link that arrives before the user is a member. This opens it once they are. */
export function usePendingLink(isMember: boolean): void {
  const url = useLinkingURL();
  const lastUrl = useRef<string | null>(null);
  const pendingPath = useRef<string | undefined>(undefined);

  useEffect(() => {
    if (!isMember && url !== lastUrl.current) pendingPath.current = url?.match(RECORD_PATH)?.[0];
    lastUrl.current = url;

    if (isMember && pendingPath.current !== undefined) {
      router.navigate(pendingPath.current, { withAnchor: true });
      pendingPath.current = undefined;
    }
  }, [url, isMember]);
}
