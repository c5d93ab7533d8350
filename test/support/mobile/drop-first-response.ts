import { server } from '../running-server';

/** Returns a `fetch` whose first POST to `path` reaches the server, and then fails as if the connection had dropped. */
export function dropFirstResponse(path: string) {
  let hasDropped = false;
  return async (url, init) => {
    const response = await server.fetch(url, init);
    if (hasDropped || init.method !== 'POST' || !url.endsWith(path)) return response;
    hasDropped = true;
    throw new TypeError('Network request failed');
  };
}
