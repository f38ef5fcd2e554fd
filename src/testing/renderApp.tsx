import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, BackHandler } from 'react-native';

import { App } from '@/App';
import { deviceAdapters } from '@/adapters/deviceAdapters';
import { createMemoryDependencies, MemoryStorage } from '@/store/testing/memoryAdapters';
import {
  createHttpAdapter,
  createTestDataLayer,
  type RequestHandler,
  type TestDataLayerOptions,
} from '@/sync/testing/createTestDataLayer';

const rejectOffline = () => Promise.reject({ code: 'needs_connection' });

function mountApp(storageAdapters, handleRequest?: RequestHandler) {
  // With real timers, the timeouts of `findBy` queries would depend on the machine's load.
  jest.useFakeTimers();
  axios.defaults.adapter = createHttpAdapter(handleRequest);
  globalThis.WebSocket = jest.fn(() => ({ close() {} }));
  const adapters = {
    ...deviceAdapters,
    ...storageAdapters,
    apiUrl: 'https://ditofeito.example',
    incomingShares: { subscribe: () => () => undefined },
    notifier: {
      getPermission: async () => 'denied',
      listScheduledIds: async () => [],
      subscribeToTaps: () => () => undefined,
    },
    createBilling: () => ({
      store: 'app_store',
      getPlan: rejectOffline,
      listPrices: rejectOffline,
      watchPurchases: () => () => undefined,
    }),
  };
  render(<App adapters={adapters} />);
}

/** Mounts the whole app on empty in-memory storage, and waits for onboarding. */
export async function renderFirstLaunch(handleRequest?: RequestHandler) {
  mountApp({ ...createMemoryDependencies(), secureStorage: new MemoryStorage() }, handleRequest);
  await screen.findByText('Get started');
}

/** Mounts the whole app on a stored workspace, and waits for Home. */
export async function renderApp(options: TestDataLayerOptions = {}) {
  const { dependencies } = await createTestDataLayer(options);
  mountApp(dependencies, options.handleRequest);
  await screen.findByLabelText('New order');
}

export async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

/** Returns the listeners that the app has on `emitter`, as a live array in subscription order. */
export function trackListeners(emitter: typeof AppState | typeof BackHandler) {
  const listeners = [];
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}
