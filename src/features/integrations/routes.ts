import { ApiKeysScreen } from './screens/ApiKeysScreen';
import { AssistantSetupScreen } from './screens/AssistantSetupScreen';
import { NewApiKeyScreen } from './screens/NewApiKeyScreen';
import { TvBoardScreen } from './screens/TvBoardScreen';

export const integrationsRoutes = {
  ApiKeys: ApiKeysScreen,
  AssistantSetup: AssistantSetupScreen,
  NewApiKey: NewApiKeyScreen,
  TvBoard: TvBoardScreen,
};
