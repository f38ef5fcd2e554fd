import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the edges of an image of `length` points, enlarged by `scale`, outside the frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableImageProps {
  source: ImageSource;
  label: string;
  onZoomChange?: (isZoomed: boolean) => void;
  onError?: () => void;
}

/** Zooms by pinch or double tap, and pans while it is zoomed. */
export function ZoomableImage({
  source,
  label,
  onZoomChange,
  onError,
}: ZoomableImageProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function reportScale(newScale: number): void {
    setIsZoomed(newScale > 1);
    onZoomChange?.(newScale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(reportScale, scale.get()));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(newScale));
      offsetX.set(withTiming((width / 2 - x) * (newScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (newScale - 1)));
      scheduleOnRN(reportScale, newScale);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1 }, transformStyle]}>
          <Image
            source={source}
            alt={label}
            contentFit="contain"
            style={{ flex: 1 }}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
