import { SITE_SCREEN, type SiteInput } from '@docvault/protocol';
import { useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { t } from '~/services/i18n';

/** A finger that has moved less than this has tapped. */
const SLOP = 8;
const MIDDLE = { x: SITE_SCREEN.width / 2, y: SITE_SCREEN.height / 2 };

const clamp = (value: number, most: number): number => Math.max(0, Math.min(value, most));

interface Props {
  /** A JPEG in base64. */
  picture: string;
  onInput(input: SiteInput): void;
}

/** The server's browser, as large as fits. It takes taps, drags and a mouse's wheel. */
export function SitePicture({ picture, onInput }: Props): ReactElement {
  const [scale, setScale] = useState(0);
  const [loaded, setLoaded] = useState(picture);
  const touch = useRef({ ...MIDDLE, pageX: 0, pageY: 0, hasMoved: false });

  function begin({
    nativeEvent: { locationX, locationY, pageX, pageY },
  }: GestureResponderEvent): void {
    const x = clamp(locationX / scale, SITE_SCREEN.width);
    const y = clamp(locationY / scale, SITE_SCREEN.height);
    touch.current = { x, y, pageX, pageY, hasMoved: false };
  }

  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { x, y, hasMoved, ...last } = touch.current;
    const [right, down] = [last.pageX - pageX, last.pageY - pageY];
    if (!hasMoved && Math.hypot(right, down) < SLOP) return;
    touch.current = { x, y, pageX, pageY, hasMoved: true };
    onInput({ kind: 'scroll', x, y, right: right / scale, down: down / scale });
  }

  function end(): void {
    const { x, y, hasMoved } = touch.current;
    if (!hasMoved) onInput({ kind: 'tap', x, y });
  }

  const inBrowsers = {
    onWheel: ({ deltaX, deltaY }: WheelEvent): void =>
      onInput({ kind: 'scroll', ...MIDDLE, right: deltaX, down: deltaY }),
  };

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / SITE_SCREEN.width, layout.height / SITE_SCREEN.height))
      }>
      <View
        accessible
        role="img"
        aria-label={t('connectors.takeOver.picture')}
        className="overflow-hidden rounded-card border border-hairline web:touch-none web:select-none"
        style={{ width: SITE_SCREEN.width * scale, height: SITE_SCREEN.height * scale }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={move}
        onResponderRelease={end}
        {...inBrowsers}>
        <View className="pointer-events-none flex-1">
          {/* The last picture stays beneath until the next is decoded, so that nothing flickers. */}
          {[...new Set([loaded, picture])].map((each) => (
            <Image
              key={each}
              source={{ uri: `data:image/jpeg;base64,${each}` }}
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
              onLoad={each === loaded ? undefined : () => setLoaded(each)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
