import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

const ORIGIN_OR_SCHEME = /^https?:\/\/[^/]+\/?|^[\w+.-]+:\/+/;
/** A plain launch, a route before membership, or the development build's own launch URL. */
const NON_MEMBER_PATH = /^\/($|\?|sign-in|setup|connecting|expo-development-client)/;

function getMemberPath(url: string | null): string | undefined {
  const path = url?.replace(ORIGIN_OR_SCHEME, '/') ?? '/';
  return NON_MEMBER_PATH.test(path) ? undefined : path;
}

/** The guards drop a link that arrives before the user is a member. This opens it once they are. */
export function usePendingLink(isMember: boolean): void {
  const url = useLinkingURL();
  const lastUrl = useRef<string | null>(null);
  const pendingPath = useRef<string | undefined>(undefined);

  useEffect(() => {
    if (!isMember && url !== lastUrl.current) pendingPath.current = getMemberPath(url);
    lastUrl.current = url;

    if (isMember && pendingPath.current !== undefined) {
      router.navigate(pendingPath.current);
      pendingPath.current = undefined;
    }
  }, [url, isMember]);
}
