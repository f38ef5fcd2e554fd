import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createTestStore, type TestStoreOptions } from '@/store/testing/createTestStore';
import { createMemoryDependencies, MemoryStorage } from '@/store/testing/memoryAdapters';

import { type DataDependencies, DataLayer } from '../DataLayer';

/** Answers one request. `body` is the parsed JSON or the FormData. Throwing is a network error. */
export type RequestHandler = (
  request: InternalAxiosRequestConfig & { body: any },
) => { status?: number; data?: unknown } | Promise<{ status?: number; data?: unknown }>;

export interface TestDataLayerOptions extends TestStoreOptions {
  /** Without it, every request fails with `needs_connection`. */
  handleRequest?: RequestHandler;
  openSocket?: DataDependencies['openSocket'];
}

export function createHttpAdapter(handleRequest?: RequestHandler): AxiosAdapter {
  return async (config) => {
    if (!handleRequest) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const { status = 200, data } = await handleRequest({ ...config, body });
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
}

/** Opens the real data layer in memory, for `<DataLayerProvider>`. It syncs only when asked. */
export async function createTestDataLayer(options: TestDataLayerOptions = {}): Promise<DataLayer> {
  const storeDependencies = createMemoryDependencies();
  const { workspace, member } = await createTestStore(options, storeDependencies);
  const silentSocket = { send() {}, close() {}, onopen: null, onmessage: null, onclose: null };
  const dataLayer = await DataLayer.open({
    ...storeDependencies,
    apiUrl: 'https://ditofeito.example',
    secureStorage: new MemoryStorage(),
    httpAdapter: createHttpAdapter(options.handleRequest),
    openSocket: options.openSocket ?? (() => silentSocket),
  });
  if (options.isSignedIn && workspace && member) {
    const signIn = {
      access: 'access',
      refresh: 'refresh',
      workspace,
      member,
      userId: member.userId!,
      email: member.email,
    };
    await dataLayer.startSession(signIn, { mergeGuestData: false });
  }
  return dataLayer;
}
