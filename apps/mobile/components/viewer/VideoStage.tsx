import { useState, type ReactElement } from 'react';

import { Unshown, type StageProps } from './Unshown';

import { Spinner } from '~/components/common';
import { InlineVideo } from '~/components/drive/InlineVideo';
import { useLoaded } from '~/hooks/common/useLoaded';
import { useDrive } from '~/hooks/drive/useDrive';

/** It takes no swipe, which would fight the player's own slider. */
export function VideoStage(stage: StageProps): ReactElement {
  const { file } = stage;
  const { viewer } = useDrive();
  const [isForeign, setForeign] = useState(false);
  const play = (): Promise<string> => viewer.play(file);
  const { value, error, retry } = useLoaded({ key: file.sha256, load: play });
  if (isForeign) return <Unshown {...stage} />;
  if (error) return <Unshown {...stage} error={error} onRetry={retry} />;
  if (!value) return <Spinner size={32} />;
  return <InlineVideo uri={value} name={file.name} renew={play} onError={() => setForeign(true)} />;
}
