import type { PaperOffer } from '@docvault/protocol';
import type { ComponentProps, ReactElement } from 'react';

import { Thumbnail } from '~/components/drive/Thumbnail';
import { paperIcons } from '~/utils/paperLooks';

type PaperPictureProps = { paper: PaperOffer } & Pick<
  ComponentProps<typeof Thumbnail>,
  'size' | 'className'
>;

export function PaperPicture({ paper, ...box }: PaperPictureProps): ReactElement {
  const { fileId: id, fileName: name, sha256, mime, type } = paper;
  return (
    <Thumbnail {...box} file={{ id, name, sha256, mime }} icon={paperIcons[type]} tone="accent" />
  );
}
