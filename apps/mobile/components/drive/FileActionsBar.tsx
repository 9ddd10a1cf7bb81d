import type { Chosen } from '@docvault/core/selections';
import type { ReactElement } from 'react';

import { SelectionBar } from '~/components/selection/SelectionBar';
import { useListing } from '~/hooks/drive/useDrive';
import { useKeeping } from '~/hooks/drive/useKeeping';
import { useBulkActions } from '~/hooks/selection/useBulkActions';
import type { Selection } from '~/hooks/selection/useSelection';

interface FileActionsProps<Item> {
  selection: Selection<Item>;
  /** Some of them are papers. */
  withTable?: boolean;
}

/** What can be done to the files and folders that are selected, in any list. */
export function FileActionsBar<Item extends Chosen>({
  selection,
  withTable,
}: FileActionsProps<Item>): ReactElement {
  const { items, keepOnly, clear } = selection;
  const { tree } = useListing();
  const { send, move, trash, copy, makePapers } = useBulkActions(items, keepOnly, { withTable });
  const keeping = useKeeping()(items, clear);
  const areOwnFiles = items.every(({ id }) => tree.get(id)?.type === 'file');
  return (
    <SelectionBar
      selection={selection}
      actions={[send, move, trash, copy, keeping, areOwnFiles && makePapers]}
    />
  );
}
