import { kindOf } from '@docvault/core/drive';
import type { ReactElement } from 'react';

import { PagesStage } from './PagesStage';
import { PictureStage } from './PictureStage';
import { Unshown, type StageProps } from './Unshown';
import { VideoStage } from './VideoStage';

const STAGES = { pages: PagesStage, picture: PictureStage, video: VideoStage, other: Unshown };

export function FilePreview({ file, onStep }: StageProps): ReactElement {
  const Stage = STAGES[kindOf(file) ?? 'other'];
  return <Stage key={file.id + file.sha256} file={file} onStep={onStep} />;
}
