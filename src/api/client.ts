import { type AxiosInstance, type CreateAxiosDefaults, create, isAxiosError } from 'axios';

import { convertToApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

export interface AccessTokenProvider {
  /** Returns null when no one is signed in. */
  getAccessToken(): Promise<string | null>;
  /** Returns the replacement of a token that the server refused, or throws. */
  refreshAccessToken(refusedToken: string): Promise<string>;
}

export interface ApiClientOptions {
  baseUrl: string;
  tokenProvider?: AccessTokenProvider;
  /** The HTTP transport. Defaults to the platform's. */
  adapter?: CreateAxiosDefaults['adapter'];
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The session's token, on the first attempt of a request that the client authorized. */
    sessionToken?: string | null;
  }
}

export function formatBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

function addAuthorization(client: ApiClient, tokenProvider: AccessTokenProvider): void {
  client.interceptors.request.use(async (request) => {
    if (request.headers.has('Authorization')) return request;

    const sessionToken = await tokenProvider.getAccessToken();
    if (sessionToken) request.headers.setAuthorization(formatBearerHeader(sessionToken));
    return { ...request, sessionToken };
  });

  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error) || error.status !== 401 || !error.config?.sessionToken) throw error;

    const token = await tokenProvider.refreshAccessToken(error.config.sessionToken);
    const headers = error.config.headers.concat({ Authorization: formatBearerHeader(token) });
    return client.request({ ...error.config, headers, sessionToken: null });
  });
}

/**
 * Creates an axios instance that rejects only with `ApiError`. A request with no Authorization
 * header of its own gets the session's, and is repeated once with a new token after a 401.
 */
export function createApiClient({ baseUrl, tokenProvider, adapter }: ApiClientOptions): ApiClient {
  const client = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  if (tokenProvider) addAuthorization(client, tokenProvider);
  client.interceptors.response.use(null, (error) => Promise.reject(convertToApiError(error)));
  return client;
}
