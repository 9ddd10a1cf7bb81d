import type { RunProgress } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Card, Progress, Text } from '~/components/common';
import { t } from '~/services/i18n';

export const describeProgress = ({ step, current = 0, total = 0 }: RunProgress): string =>
  t(`connectors.steps.${step}`, { current, total });

export function RunSteps({ progress }: { progress: RunProgress }): ReactElement {
  const { current, total } = progress;
  const label = describeProgress(progress);
  return (
    <Card>
      <Text variant="label" aria-live="polite">
        {label}
      </Text>
      <Progress label={label} value={current && total ? current / total : undefined} />
    </Card>
  );
}
