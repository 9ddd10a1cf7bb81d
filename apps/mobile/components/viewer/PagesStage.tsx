import { useState, type ReactElement } from 'react';

import { Stepper } from './Stepper';
import type { Step } from './Swipe';
import { Unshown, type StageProps } from './Unshown';
import { ZoomablePicture } from './ZoomablePicture';

import { Text } from '~/components/common';
import { useLoaded } from '~/hooks/common/useLoaded';
import { useDrive } from '~/hooks/drive/useDrive';
import { usePicture } from '~/hooks/drive/usePicture';
import { t } from '~/services/i18n';

/** A document, page by page. Past its last page comes the next file. */
export function PagesStage({ file, onStep }: StageProps): ReactElement {
  const { viewer } = useDrive();
  const [page, setPage] = useState(1);
  const pages = useLoaded({ key: file.sha256, load: () => viewer.pages(file) });
  const total = pages.value ?? 1;
  const shown = usePicture(file, { size: 'large', page });
  // So that the next page is there when it is asked for.
  usePicture(shown.value && page < total ? file : undefined, { size: 'large', page: page + 1 });

  const turn: Step = (by) => (page + by < 1 || page + by > total ? onStep(by) : setPage(page + by));
  const retry = (): void => [pages, shown].forEach((each) => each.retry());
  const error = pages.error ?? shown.error;
  if (error) return <Unshown file={file} onStep={turn} error={error} onRetry={retry} />;
  return (
    <ZoomablePicture
      uri={shown.value}
      name={t('drive.preview.page.of', { number: page, name: file.name })}
      onStep={turn}>
      {total > 1 && (
        <Stepper of="page" number={page} total={total} onStep={turn}>
          <Text aria-live="polite" variant="label">
            {t('drive.preview.page.position', { number: page, total })}
          </Text>
        </Stepper>
      )}
    </ZoomablePicture>
  );
}
