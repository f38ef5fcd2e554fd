import { DeviceDateTimePicker } from './DateTimePicker';
import type { Adapters } from './adapters';
import { deviceConnectivity } from './connectivity';
import { deviceExternalApps } from './externalApps';
import { deviceKeyValueStorage } from './keyValueStorage';
import { deviceSecureStorage } from './secureStorage';

/** The real adapters that every phone entry point shares. All of them run in Expo Go. */
export const deviceAdapters: Omit<Adapters, 'apiUrl'> = {
  connectivity: deviceConnectivity,
  externalApps: deviceExternalApps,
  keyValueStorage: deviceKeyValueStorage,
  secureStorage: deviceSecureStorage,
  DateTimePicker: DeviceDateTimePicker,
};
