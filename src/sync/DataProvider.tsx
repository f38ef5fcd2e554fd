import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore as useZustandStore } from 'zustand';

import { useAdapters } from '@/adapters/adapters';
import type { Store } from '@/store/Store';
import { StoreContext } from '@/store/hooks';
import { splitIntoBatches } from '@/store/storage/NamespacedStorage';

import { DataLayer } from './DataLayer';
import { DataLayerContext } from './hooks';

/** Loads the history, then indexes it for search in slices that leave the screen responsive. */
async function prepareHistory(store: Store): Promise<void> {
  await store.loadHistory();
  for (const orders of splitIntoBatches(store.records.list('orders'))) {
    store.search.indexOrders(orders.map((order) => order.id));
    await new Promise((resolve) => setTimeout(resolve));
  }
}

function DeviceBinding({ dataLayer }: { dataLayer: DataLayer }): null {
  const { connectivity } = useAdapters();
  const store = useZustandStore(dataLayer.state, (state) => state.store);

  useEffect(() => {
    // The next write loads the history again, and reports the error to the user.
    prepareHistory(store).catch(console.warn);
  }, [store]);

  useEffect(
    () => connectivity.subscribe((isOnline) => dataLayer.setDeviceState({ isOnline })),
    [connectivity, dataLayer],
  );

  useEffect(() => {
    const updateForeground = (status: string): void =>
      dataLayer.setDeviceState({ isForeground: status !== 'background' });
    updateForeground(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateForeground);
    return () => {
      subscription.remove();
      updateForeground('background');
    };
  }, [dataLayer]);

  return null;
}

/** Provides an open data layer to the store and sync hooks. */
export function DataLayerProvider(props: { dataLayer: DataLayer; children: ReactNode }): ReactNode {
  return (
    <DataLayerContext value={props.dataLayer}>
      <StoreContext value={props.dataLayer.state}>{props.children}</StoreContext>
    </DataLayerContext>
  );
}

/**
 * Opens the session and its store from the adapters, and keeps them synced. Renders nothing until
 * the open orders are loaded, and throws a failure to open to the nearest error boundary.
 */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const adapters = useAdapters();
  const [result, setResult] = useState<{ dataLayer?: DataLayer; error?: unknown }>({});

  useEffect(() => {
    DataLayer.open({
      ...adapters,
      generateId: randomUUID,
      getCurrentTime: () => new Date(),
      openSocket: (url) => new WebSocket(url),
    }).then(
      (dataLayer) => setResult({ dataLayer }),
      (error) => setResult({ error }),
    );
  }, [adapters]);

  if (result.error) throw result.error;
  if (!result.dataLayer) return null;
  return (
    <DataLayerProvider dataLayer={result.dataLayer}>
      {children}
      <DeviceBinding dataLayer={result.dataLayer} />
    </DataLayerProvider>
  );
}
