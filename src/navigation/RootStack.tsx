import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenErrorBoundary } from '@/components/common/ScreenErrorBoundary';
import { accountRoutes } from '@/features/account/routes';
import { catalogRoutes } from '@/features/catalog/routes';
import { checklistsRoutes } from '@/features/checklists/routes';
import { contractsRoutes } from '@/features/contracts/routes';
import { customersRoutes } from '@/features/customers/routes';
import { documentsRoutes } from '@/features/documents/routes';
import { financeRoutes } from '@/features/finance/routes';
import { importsRoutes } from '@/features/imports/routes';
import { integrationsRoutes } from '@/features/integrations/routes';
import { invoicesRoutes } from '@/features/invoices/routes';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { orderEditorRoutes } from '@/features/order-editor/routes';
import { ordersRoutes } from '@/features/orders/routes';
import { plansRoutes } from '@/features/plans/routes';
import { reportsRoutes } from '@/features/reports/routes';
import { scheduleRoutes } from '@/features/schedule/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { stagesRoutes } from '@/features/stages/routes';
import { syncRoutes } from '@/features/sync/routes';
import { teamRoutes } from '@/features/team/routes';
import { useHasWorkspace } from '@/store/hooks';

import { MainTabs } from './MainTabs';
import { RootLayout } from './RootLayout';

function useNeedsOnboarding(): boolean {
  return !useHasWorkspace();
}

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenLayout: ({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>,
  screens: {
    Onboarding: { screen: OnboardingScreen, if: useNeedsOnboarding },
    Tabs: { screen: MainTabs, if: useHasWorkspace },
    ...accountRoutes,
    ...catalogRoutes,
    ...checklistsRoutes,
    ...contractsRoutes,
    ...customersRoutes,
    ...documentsRoutes,
    ...financeRoutes,
    ...importsRoutes,
    ...integrationsRoutes,
    ...invoicesRoutes,
    ...orderEditorRoutes,
    ...ordersRoutes,
    ...plansRoutes,
    ...reportsRoutes,
    ...scheduleRoutes,
    ...settingsRoutes,
    ...stagesRoutes,
    ...syncRoutes,
    ...teamRoutes,
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;
