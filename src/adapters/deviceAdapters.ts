import { DeviceDateTimePicker } from './DateTimePicker';
import { DeviceHtmlView } from './HtmlView';
import type { Adapters } from './adapters';
import { deviceConnectivity } from './connectivity';
import { deviceDownloads } from './downloads';
import { deviceExternalApps } from './externalApps';
import { deviceFileStorage } from './fileStorage';
import { deviceImageProcessor } from './imageProcessor';
import { deviceIncomingShares } from './incomingShares';
import { deviceKeyValueStorage } from './keyValueStorage';
import { deviceNotifier } from './notifier';
import { devicePrinter } from './printer';
import { deviceProviderAuthorization } from './providerAuthorization';
import { deviceSecureStorage } from './secureStorage';

/** The real adapters that every phone entry point shares. All of them run in Expo Go. */
export const deviceAdapters: Omit<Adapters, 'apiUrl' | 'createBilling'> = {
  connectivity: deviceConnectivity,
  downloads: deviceDownloads,
  externalApps: deviceExternalApps,
  fileStorage: deviceFileStorage,
  imageProcessor: deviceImageProcessor,
  incomingShares: deviceIncomingShares,
  notifier: deviceNotifier,
  printer: devicePrinter,
  keyValueStorage: deviceKeyValueStorage,
  secureStorage: deviceSecureStorage,
  providerAuthorization: deviceProviderAuthorization,
  DateTimePicker: DeviceDateTimePicker,
  HtmlView: DeviceHtmlView,
};
