import type { Adapters } from '@/adapters/adapters';
import { deviceImageProcessor } from '@/adapters/imageProcessor';
import { deviceKeyValueStorage } from '@/adapters/keyValueStorage';

import { createFakeBilling } from '../billing.fake';
import { SERVER_PORT } from '../serverPort';
import { FakeDateTimePicker } from './DateTimePicker.fake';
import { FakeHtmlView } from './HtmlView.fake';
import { fakeConnectivity } from './connectivity.fake';
import { fakeDownloads } from './downloads.fake';
import { fakeExternalApps } from './externalApps.fake';
import { createFakeFileStorage } from './fileStorage.fake';
import { fakeIncomingShares } from './incomingShares.fake';
import { createFakeNotifier } from './notifier.fake';
import { fakePrinter } from './printer.fake';
import { fakeProviderAuthorization } from './providerAuthorization.fake';
import { fakeSecureStorage } from './secureStorage.fake';

declare global {
  interface Window {
    /** Set by the end-to-end tests, which run their own server. */
    apiUrl?: string;
  }
}

export async function createBrowserAdapters(): Promise<Adapters> {
  return {
    apiUrl: window.apiUrl ?? `http://localhost:${SERVER_PORT}`,
    connectivity: fakeConnectivity,
    downloads: fakeDownloads,
    createBilling: createFakeBilling,
    externalApps: fakeExternalApps,
    fileStorage: await createFakeFileStorage(),
    imageProcessor: deviceImageProcessor,
    incomingShares: fakeIncomingShares,
    notifier: createFakeNotifier(),
    printer: fakePrinter,
    keyValueStorage: deviceKeyValueStorage,
    secureStorage: fakeSecureStorage,
    providerAuthorization: fakeProviderAuthorization,
    DateTimePicker: FakeDateTimePicker,
    HtmlView: FakeHtmlView,
  };
}
