import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** By a style sheet, so that the first screen does not wait for Reanimated. */
export function Pulse(props: ViewProps): ReactElement {
  return <View {...props} className="motion-safe:animate-pulse" />;
}
