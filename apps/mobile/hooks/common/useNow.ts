import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** The time at which the screen last came into view. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const update = (): void => setNow(Date.now());
      update();
      const watching = AppState.addEventListener('change', update);
      return () => watching.remove();
    }, [])
  );
  return now;
}
