export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** Sent as JSON, unless it is a Buffer. */
  body?: unknown;
  contentType?: string;
}

export function buildUrl(server, routeName, { params, query }: RouteRequest) {
  const path = routeName.split(' ')[1].replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  return `${server.url}${path}?${new URLSearchParams(query)}`;
}

/** Returns the response's `status`, its `text`, and the `code` of an error. */
export async function sendRequest(server, { token }, routeName, request: RouteRequest) {
  const { body, contentType = 'application/json' } = request;
  const response = await fetch(buildUrl(server, routeName, request), {
    method: routeName.split(' ')[0],
    redirect: 'manual',
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': contentType }),
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, text, code: /^{"code":"([a-z-]+)"/.exec(text)?.[1] };
}
