import { SyncStatusScreen } from './screens/SyncStatusScreen';

export const syncRoutes = { SyncStatus: SyncStatusScreen };
