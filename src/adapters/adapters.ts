import { createContext, use, type ComponentType } from 'react';

import type { ApiClient } from '@/api/client';

import type { DateTimePickerProps } from './DateTimePicker';
import type { HtmlViewProps } from './HtmlView';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { Downloads } from './downloads';
import type { ExternalApps } from './externalApps';
import type { FileStorage } from './fileStorage';
import type { ImageProcessor } from './imageProcessor';
import type { IncomingShares } from './incomingShares';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { Printer } from './printer';
import type { ProviderAuthorization } from './providerAuthorization';
import type { SecureStorage } from './secureStorage';

/** The app's boundaries with the phone and the server. The entry point hands them to `App`. */
export interface Adapters {
  apiUrl: string;
  connectivity: Connectivity;
  downloads: Downloads;
  createBilling: (apiClient: ApiClient) => Billing;
  externalApps: ExternalApps;
  fileStorage: FileStorage;
  imageProcessor: ImageProcessor;
  incomingShares: IncomingShares;
  notifier: Notifier;
  printer: Printer;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  providerAuthorization: ProviderAuthorization;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider.');
  return adapters;
}
