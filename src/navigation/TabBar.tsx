import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const TABS = [
  { routeName: 'Home', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'Schedule', labelKey: 'tabs.schedule', icon: 'calendar' },
  { routeName: 'Financial', labelKey: 'tabs.financial', icon: 'wallet' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.filter((tab) => state.routeNames.includes(tab.routeName)).map((tab) => {
          const isSelected = state.routes[state.index]?.name === tab.routeName;
          const color = isSelected ? 'text' : 'text-muted';
          return (
            <Touchable
              key={tab.routeName}
              role="tab"
              aria-selected={isSelected}
              className="min-h-[60px] flex-1 items-center justify-center gap-0.5 py-1.5"
              onPress={() => navigation.navigate(tab.routeName)}
            >
              <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
              <Text variant="caption" weight="semibold" color={color} maxScale={1.35}>
                {t(tab.labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
