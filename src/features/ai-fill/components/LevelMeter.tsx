import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeProvider';

import { METER_LEVEL_COUNT } from '../hooks/useSpeechRecorder';
import { LEVEL_INTERVAL_MS } from '../recording/silenceDetection';

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 64;

interface LevelMeterProps {
  levels: SharedValue<number[]>;
}

function LevelBar({ levels, index }: LevelMeterProps & { index: number }): ReactNode {
  const { colors } = useTheme();
  const heightStyle = useAnimatedStyle(() => {
    const level = levels.get()[index] ?? 0;
    const height = interpolate(level, [0, 1], [BAR_WIDTH, MAX_BAR_HEIGHT], 'clamp');
    return { height: withTiming(height, { duration: LEVEL_INTERVAL_MS }) };
  });

  return (
    <Animated.View
      style={[
        { width: BAR_WIDTH, borderRadius: BAR_WIDTH, backgroundColor: colors.ai },
        heightStyle,
      ]}
    />
  );
}

/** A waveform of the microphone's level that moves from right to left. */
export function LevelMeter({ levels }: LevelMeterProps): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-row-reverse items-center justify-between"
      style={{ height: MAX_BAR_HEIGHT }}
    >
      {Array.from({ length: METER_LEVEL_COUNT }, (_, index) => (
        <LevelBar key={index} levels={levels} index={index} />
      ))}
    </View>
  );
}
