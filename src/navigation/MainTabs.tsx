import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useHasFinancePermission } from '@/features/finance/hooks/useHasFinancePermission';
import { FinancialScreen } from '@/features/finance/screens/FinancialScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';

import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Financial: { if: useHasFinancePermission, screen: FinancialScreen },
  },
});
