import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { Adapters } from '@/adapters/adapters';
import { StoreBilling } from '@/adapters/billing';
import { deviceAdapters } from '@/adapters/deviceAdapters';

import { storeClient } from './modules/in-app-billing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

const adapters: Adapters = {
  ...deviceAdapters,
  apiUrl,
  createBilling: (apiClient) => new StoreBilling(storeClient, apiClient),
};

registerRootComponent(() => createElement(App, { adapters }));
