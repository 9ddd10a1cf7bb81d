import { ResizeMode, Video } from 'expo-av';
import type { ReactElement } from 'react';

import type { InlineProps } from './InlineImage';

export function InlineVideo({ uri, name, onError }: InlineProps): ReactElement {
  return (
    <Video
      aria-label={name}
      source={{ uri }}
      useNativeControls
      resizeMode={ResizeMode.CONTAIN}
      onError={onError}
      style={{ flex: 1 }}
      videoStyle={{ width: '100%', height: '100%' }}
    />
  );
}
