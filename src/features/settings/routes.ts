import { AppearanceScreen } from './screens/AppearanceScreen';

export const settingsRoutes = { Appearance: AppearanceScreen };
