import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useOverlays } from '~/stores/overlays';

const DOUBLE_TAP_MS = 300;
/** How far from the first tap the second may land. */
const REACH = 16;

interface Spot {
  x: number;
  y: number;
}

/**
 * When a tap brings another screen, folder, sheet or dialog, something else is under the finger.
 * That spot is dead for a moment, so that a double tap does not press what nobody has seen yet.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigationContainerRef();
  const lastTap = useRef<Spot>(undefined);
  const [dead, setDead] = useState<Spot>();

  useEffect(() => {
    function guard(): void {
      if (lastTap.current) setDead(lastTap.current);
      lastTap.current = undefined;
    }
    const stops = [navigation.addListener('state', guard), useOverlays.subscribe(guard)];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  useEffect(() => {
    if (!dead) return undefined;
    const timer = setTimeout(() => setDead(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [dead]);

  // A phone may have picked the touch's target before the cover below was drawn.
  function swallows({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean {
    lastTap.current = { x, y };
    return dead !== undefined && Math.hypot(x - dead.x, y - dead.y) < REACH;
  }

  return (
    <View className="flex-1 overflow-hidden" onStartShouldSetResponderCapture={swallows}>
      {children}
      {dead && (
        <View
          className="absolute web:select-none"
          style={{ left: dead.x - REACH, top: dead.y - REACH, padding: REACH }}
        />
      )}
    </View>
  );
}
