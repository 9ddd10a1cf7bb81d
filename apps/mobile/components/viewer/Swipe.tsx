import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

const SWIPE = 60;

/** Goes to the next page or file, or to the one before. */
export type Step = (by: 1 | -1) => void;

export const swiping = (onStep: Step): PanGesture =>
  Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-16, 16])
    .onEnd(({ translationX }, isWhole) => {
      if (isWhole && Math.abs(translationX) > SWIPE) onStep(translationX < 0 ? 1 : -1);
    });

/** Centres what stands in for a picture, so that swiping goes past it too. */
export function Swipe({ onStep, children }: { onStep: Step; children: ReactNode }): ReactElement {
  return (
    <GestureDetector gesture={swiping(onStep)}>
      <View collapsable={false} style={{ flex: 1, justifyContent: 'center' }}>
        {children}
      </View>
    </GestureDetector>
  );
}
