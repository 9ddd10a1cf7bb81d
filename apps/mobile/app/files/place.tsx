import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { FolderChooser } from '~/components/drive/FolderChooser';
import { useListing } from '~/hooks/drive/useDrive';
import { t } from '~/services/i18n';
import { useSelectionWork } from '~/stores/selection';
import { goBack } from '~/utils/navigation';

/** Where to move or copy a selection. */
export default function PlaceScreen(): ReactElement {
  const [placing] = useState(useSelectionWork.getState().placing);
  useEffect(() => useSelectionWork.setState({ placing: undefined }), []);
  const { tree } = useListing();
  // A selection does not outlive a reload.
  if (!placing) return <Redirect href="/drive" />;

  const { kind, items, onChosen } = placing;
  const [parentId, another] = new Set(items.map(({ id }) => tree.get(id)?.parentId));
  const isOneFolder = parentId !== undefined && another === undefined;
  return (
    <FolderChooser
      title={t(`selection.${kind}.title`, { count: items.length })}
      confirmLabel={t(kind === 'move' ? 'drive.move.here' : 'selection.copy.here')}
      startId={isOneFolder ? parentId : null}
      mustLeave={kind === 'move' && isOneFolder}
      barredIds={items.map(({ id }) => id)}
      onChosen={(folderId) => {
        goBack();
        onChosen(folderId);
      }}
    />
  );
}
