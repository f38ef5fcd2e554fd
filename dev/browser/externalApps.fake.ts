import type { ExternalApps } from '@/adapters/externalApps';

import { recordCall } from './recordCall';

export const fakeExternalApps: ExternalApps = {
  openUrl: (url) => recordCall('openUrl', url),
  openWebPage: (url) => recordCall('openWebPage', url),
  openSystemSettings: () => recordCall('openSystemSettings'),
  shareText: (message) => recordCall('shareText', message).then(() => true),
  shareFile: (uri, mimeType) => recordCall('shareFile', uri, mimeType),
};
