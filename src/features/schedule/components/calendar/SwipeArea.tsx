import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 50;
const DRAG_FACTOR = 0.5;
const SLIDE_DURATION_MS = 150;

interface SwipeAreaProps {
  /** 1 for a swipe to the left, which shows the next period. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_FACTOR))
    .onEnd(({ translationX }, isCompleted) => {
      const slideToRest = withTiming(0, { duration: SLIDE_DURATION_MS });
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE) return offset.set(slideToRest);
      const step = translationX < 0 ? 1 : -1;
      onSwipe(step);
      offset.set(withSequence(withTiming(step * SWIPE_DISTANCE, { duration: 0 }), slideToRest));
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[{ flex: 1 }, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
