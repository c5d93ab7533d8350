import { ApiError, errorBodySchema } from '@fleetbook/domain/common/errors';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 15_000;

/** No answer from the API: no connection, a timeout, or a response from a proxy or captive portal. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';

  constructor(
    message: string,
    /** The HTTP status of a response that did not come from the API. */
    readonly status?: number,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** A file's content, sent instead of a JSON `body`. */
  bytes?: ArrayBuffer;
  responseSchema: z.ZodType<Result>;
  timeoutMs?: number;
}

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getToken: () => Promise<string | null>;
}

export interface ApiClient extends ApiClientOptions {
  /** Resolves only with a body that matches `responseSchema`. Rejects with ApiError or ConnectionError. */
  send: <Result>(request: ApiRequest<Result>) => Promise<Result>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return { ...options, send: (request) => sendRequest(options, request) };
}

async function sendRequest<Result>(options: ApiClientOptions, request: ApiRequest<Result>): Promise<Result> {
  const { response, json } = await fetchJson(options, request);

  if (response.ok) {
    const result = request.responseSchema.safeParse(json);
    if (result.success) return result.data;
  } else {
    const error = errorBodySchema.safeParse(json);
    if (error.success) throw new ApiError(error.data.code, error.data.message, error.data);
  }
  throw new ConnectionError(
    `Unexpected response body from ${request.method} ${request.path}`,
    response.status,
  );
}

async function fetchJson(
  { baseUrl, fetch, getToken }: ApiClientOptions,
  { method, path, query = {}, body, bytes, timeoutMs = DEFAULT_TIMEOUT_MS }: ApiRequest<unknown>,
): Promise<{ response: Response; json: unknown }> {
  const token = await getToken();
  const headers: Record<string, string> = {};
  if (token !== null) headers.Authorization = `Bearer ${token}`;
  if (body !== undefined) headers['Content-Type'] = 'application/json';
  if (bytes !== undefined) headers['Content-Type'] = 'application/octet-stream';

  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  let response: Response | undefined;
  try {
    response = await fetch(`${baseUrl}${path}${formatQuery(query)}`, {
      method,
      headers,
      body: bytes ?? JSON.stringify(body),
      signal: abortController.signal,
    });
    return { response, json: await response.json() };
  } catch (cause) {
    throw new ConnectionError(`No JSON response from ${method} ${path}`, response?.status, { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function formatQuery(query: NonNullable<ApiRequest<unknown>['query']>): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  const text = parameters.toString();
  return text === '' ? '' : `?${text}`;
}
