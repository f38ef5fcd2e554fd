import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { ListCard } from './Card';

const PULSE_DURATION_MS = 600;

/** The loading state of a list: pulsing blocks in the shape of its rows. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <ListCard accessible role="progressbar" aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Animated.View key={index} style={{ opacity }}>
          <View className="flex-row items-center gap-3 p-4">
            <View className="h-10 w-10 rounded-[14px] bg-neutral-fill" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-md bg-neutral-fill" />
              <View className="h-3 w-2/5 rounded-md bg-neutral-fill" />
            </View>
          </View>
        </Animated.View>
      ))}
    </ListCard>
  );
}
