import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useHasFinancePermission } from '@/features/finance/hooks/useHasFinancePermission';
import { FinancialScreen } from '@/features/finance/screens/FinancialScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { ScheduleScreen } from '@/features/schedule/screens/ScheduleScreen';

import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Schedule: ScheduleScreen,
    Financial: { if: useHasFinancePermission, screen: FinancialScreen },
  },
});
