import { hasPreview, kindOf, type Content } from '@docvault/core/drive';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { usePicture } from '~/hooks/drive/usePicture';
import { lookOf } from '~/utils/fileKinds';

/** A page is cut at its foot, since its head says what it is. */
const FROM_THE_TOP = { ...StyleSheet.absoluteFillObject, bottom: '-42%' } as const;

interface ThumbnailProps {
  file: Content & { mime: string; name?: string; type?: 'file' | 'folder' };
  /** In place of those of the file's type. */
  icon?: IconName;
  tone?: Tone;
  size?: 'small' | 'large';
  /** Its box. By default, that of a row's picture. */
  className?: string;
}

/** A file's picture, or an icon while it loads, offline, and when there is none. */
export function Thumbnail({
  file,
  size,
  className = 'size-11 rounded-[10px]',
  ...chosen
}: ThumbnailProps): ReactElement {
  const { mime, name = '', type = 'file' } = file;
  const usual = lookOf({ type, mime });
  const { icon = usual.icon, tone = usual.tone } = chosen;
  const isDrawn = type === 'file' && hasPreview({ name, mime });
  const uri = usePicture(isDrawn ? file : undefined, { size }).value;
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden border-hairline ${className}`}
      style={{ backgroundColor: useColors()[`${tone}Tint`], borderWidth: uri ? 1 : 0 }}>
      {uri ? (
        <Image
          key={file.id}
          source={{ uri }}
          resizeMode={size === 'large' ? 'contain' : 'cover'}
          fadeDuration={0}
          style={
            size !== 'large' && kindOf({ name, mime }) === 'pages'
              ? FROM_THE_TOP
              : StyleSheet.absoluteFill
          }
        />
      ) : (
        <Icon name={icon} color={`${tone}Text`} />
      )}
    </View>
  );
}
