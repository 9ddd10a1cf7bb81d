import { isUndrawable, type Viewable } from '@docvault/core/drive';
import { hasCode } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Swipe, type Step } from './Swipe';

import { EmptyState, ErrorState } from '~/components/common';
import { describeError, t } from '~/services/i18n';
import { lookOf } from '~/utils/fileKinds';

export interface StageProps {
  file: Viewable;
  onStep: Step;
}

interface UnshownProps extends StageProps {
  error?: unknown;
  onRetry?(): void;
}

/** In place of a file that the app cannot show, or could not fetch. */
export function Unshown({ file, onStep, error, onRetry }: UnshownProps): ReactElement {
  const hasReason = hasCode(error, 'damagedFile', 'needsPassword');
  return (
    <Swipe onStep={onStep}>
      {onRetry && !isUndrawable(error) ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <EmptyState
          {...lookOf(file)}
          title={t('drive.preview.none')}
          message={hasReason ? describeError(error) : t('drive.preview.unshowable')}
        />
      )}
    </Swipe>
  );
}
