import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;

export interface InlineProps {
  uri: string;
  name: string;
  /** This device cannot show the format. */
  onError(): void;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function InlineImage({ uri, name, onError }: InlineProps): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function keptInFrame(offset: number, length: number): number {
    'worklet';
    const slack = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(keptInFrame(x.get() + changeX, frame.get().width));
      y.set(keptInFrame(y.get() + changeY, frame.get().height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : TAP_ZOOM));
      })
  );
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: keptInFrame(x.get(), frame.get().width) },
      { translateY: keptInFrame(y.get(), frame.get().height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={{ flex: 1 }}>
        <Animated.View style={[{ flex: 1 }, zoomed]}>
          <Image
            accessibilityLabel={name}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
