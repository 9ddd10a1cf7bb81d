import { isHeic } from '@docvault/core/drive';
import { useCallback, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Unshown, type StageProps } from './Unshown';
import { ZoomablePicture } from './ZoomablePicture';

import { useLoaded } from '~/hooks/common/useLoaded';
import { useDrive } from '~/hooks/drive/useDrive';
import { usePicture } from '~/hooks/drive/usePicture';
import { wholePicture } from '~/services/files/wholePicture';

/** The original, after its thumbnail. The server draws a format that this device cannot. */
export function PictureStage({ file, onStep }: StageProps): ReactElement {
  const { viewer } = useDrive();
  const [isForeign, setForeign] = useState(isHeic(file) && Platform.OS === 'web');
  const giveUp = useCallback(() => setForeign(true), []);
  const thumbnail = usePicture(file).value;
  const { value, error, retry } = useLoaded({
    key: String(isForeign),
    load: async (unwanted) =>
      isForeign
        ? viewer.picture(file, { size: 'large', page: 1 }, unwanted)
        : wholePicture(await viewer.open(file), unwanted),
  });
  if (error) return <Unshown file={file} onStep={onStep} error={error} onRetry={retry} />;
  return (
    <ZoomablePicture uri={value ?? thumbnail} name={file.name} onStep={onStep} onError={giveUp} />
  );
}
