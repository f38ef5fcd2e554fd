import { AppearanceScreen } from './screens/AppearanceScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes = { Settings: SettingsScreen, Appearance: AppearanceScreen };
