import { StagesScreen } from './screens/StagesScreen';

export const stagesRoutes = { Stages: StagesScreen };
