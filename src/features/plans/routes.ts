import { PlansScreen } from './screens/PlansScreen';

export const plansRoutes = {
  Plans: PlansScreen,
};
