import { kindOf, type Viewable } from '@docvault/core/drive';
import type { ReactElement } from 'react';

import { Button } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useDrive } from '~/hooks/drive/useDrive';
import { handOvers, type HandOver } from '~/services/files/handOver';
import { t } from '~/services/i18n';

function HandOverButton({ file, way }: { file: Viewable; way: HandOver }): ReactElement {
  const { viewer } = useDrive();
  const { run, busy } = useAction(async () => way.run(file, await viewer.open(file)));
  return (
    <Button
      compact
      variant={!kindOf(file) && way === handOvers[0] ? 'primary' : 'secondary'}
      icon={way.kind === 'sendTo' ? 'share-android' : 'link-external'}
      label={t(`drive.preview.${way.kind}`)}
      busy={busy}
      onPress={run}
    />
  );
}

export function HandOverButtons({ file }: { file: Viewable }): ReactElement[] {
  return handOvers.map((way) => <HandOverButton key={way.kind} file={file} way={way} />);
}
