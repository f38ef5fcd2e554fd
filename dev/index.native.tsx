/** The phone's development entry point, started by `npm run dev`. */

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { deviceAdapters } from '@/adapters/deviceAdapters';

import { createFakeBilling } from './billing.fake';
import { SERVER_PORT } from './serverPort';

// The server runs on the machine that serves this bundle.
const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:${SERVER_PORT}`;
const adapters = {
  ...deviceAdapters,
  apiUrl,
  createBilling: createFakeBilling,
  // Expo Go has no share extension, and on iOS reading the shared payloads throws without one.
  incomingShares: { subscribe: () => () => undefined },
  // The local provider cannot redeem a code from the real Apple sheet.
  providerAuthorization: { ...deviceAdapters.providerAuthorization, authorizeWithApple: null },
};

registerRootComponent(() => <App adapters={adapters} />);
