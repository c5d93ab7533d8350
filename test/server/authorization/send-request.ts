export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** Sent as JSON, unless it is a Buffer. */
  body?: unknown;
  contentType?: string;
}

/** Returns the response's `status`, its `text`, and the `code` of an error. */
export async function sendRequest(server, { token }, routeName, request: RouteRequest) {
  const { params, query, body, contentType = 'application/json' } = request;
  const [method, pattern] = routeName.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    method,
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
