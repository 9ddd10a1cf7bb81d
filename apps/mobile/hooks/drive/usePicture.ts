import type { Content } from '@docvault/core/drive';
import type { PreviewQuery } from '@docvault/protocol';

import { useDrive } from './useDrive';
import { useLoaded, type Loaded } from '../common/useLoaded';

/** The address of a file's thumbnail, or of one of its pages. With no file it fetches nothing. */
export function usePicture(
  file: Content | undefined,
  { size = 'small', page = 1 }: Partial<PreviewQuery> = {}
): Loaded<string> {
  const { viewer } = useDrive();
  return useLoaded(
    file && {
      key: [file.id, file.sha256, size, page].join('/'),
      atHand: () => viewer.atHand(file, { size, page }),
      load: (unwanted) => viewer.picture(file, { size, page }, unwanted),
    }
  );
}
