import { Audio, ResizeMode, Video, type AVPlaybackStatusToSet } from 'expo-av';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useRenewedAddress } from '~/hooks/drive/useRenewedAddress';

interface Props {
  uri: string;
  name: string;
  /** This device cannot play the format. */
  onError(): void;
  /** Gives a fresh address for the same video. */
  renew(): Promise<string>;
}

export function InlineVideo({ uri: first, name, onError, renew }: Props): ReactElement {
  const uri = useRenewedAddress(first, renew);
  const player = useRef<Video>(null);
  const reached = useRef<AVPlaybackStatusToSet>(undefined);

  useEffect(() => {
    // An iPhone whose ringer is off would otherwise play it without sound.
    if (Platform.OS === 'ios') Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  }, []);

  return (
    <Video
      key={uri}
      ref={player}
      aria-label={name}
      source={{ uri }}
      useNativeControls
      resizeMode={ResizeMode.CONTAIN}
      onError={onError}
      onPlaybackStatusUpdate={(status) => {
        // A player that has just loaded reports the start, which is not where the viewer was.
        if (status.isLoaded && status.positionMillis > 0)
          reached.current = { positionMillis: status.positionMillis, shouldPlay: status.isPlaying };
      }}
      onLoad={() => reached.current && player.current?.setStatusAsync(reached.current)}
      style={{ flex: 1 }}
      videoStyle={{ width: '100%', height: '100%' }}
    />
  );
}
