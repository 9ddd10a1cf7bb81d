import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  runOnJS,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { swiping, type Step } from './Swipe.tsx';

import { RoundButton, Spinner } from '~/components/common';
import { t } from '~/services/i18n';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;

interface ZoomableProps {
  /** Undefined while loading. */
  uri: string | undefined;
  name: string;
  onStep: Step;
  /** This device cannot show the format. */
  onError?(): void;
  /** Controls that go beside the zoom button. */
  children?: ReactNode;
}

/** Pinch or double-tap to zoom. A drag then looks around, and otherwise turns the page. */
export function ZoomablePicture({
  uri,
  name,
  onStep,
  onError,
  children,
}: ZoomableProps): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [isZoomed, setZoomed] = useState(false);
  useAnimatedReaction(
    () => scale.get() > 1,
    (now, before) => {
      if (now !== before) runOnJS(setZoomed)(now);
    }
  );
  useEffect(() => scale.set(1), [name]);

  function keptInFrame(offset: number, length: number): number {
    'worklet';
    const slack = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  }

  /** What is at this distance from the centre stays in its place. */
  function toggleZoom(right = 0, down = 0): void {
    const to = isZoomed ? 1 : TAP_ZOOM;
    scale.set(withTiming(to));
    x.set(withTiming(right * (1 - to)));
    y.set(withTiming(down * (1 - to)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM))
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(keptInFrame(x.get() + changeX, frame.get().width));
      y.set(keptInFrame(y.get() + changeY, frame.get().height));
    }),
    swiping((by) => scale.get() === 1 && onStep(by)),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart((tap) => toggleZoom(tap.x - frame.get().width / 2, tap.y - frame.get().height / 2))
  );
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: keptInFrame(x.get(), frame.get().width) },
      { translateY: keptInFrame(y.get(), frame.get().height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Animated.View
          onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
          style={{ flex: 1, overflow: 'hidden' }}>
          <Animated.View style={[{ flex: 1, justifyContent: 'center' }, zoomed]}>
            {uri ? (
              <Image
                accessible
                role="img"
                accessibilityLabel={name}
                source={{ uri }}
                resizeMode="contain"
                fadeDuration={0}
                onError={onError}
                style={{ flex: 1 }}
              />
            ) : (
              <Spinner size={32} />
            )}
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      <View className="my-2 flex-row items-center self-center rounded-full border border-hairline bg-raised">
        {children}
        <RoundButton
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={t(isZoomed ? 'drive.preview.zoomOut' : 'drive.preview.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </>
  );
}
