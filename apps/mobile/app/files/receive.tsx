import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Chips, EmptyState, Page, Screen } from '~/components/common';
import { FolderChooser } from '~/components/drive/FolderChooser';
import { ReceivedFiles } from '~/components/drive/ReceivedFiles';
import { useAction } from '~/hooks/common/useAction';
import { PLACES, useReceiving } from '~/hooks/inbox/useReceiving';
import { t } from '~/services/i18n';

export default function ReceiveScreen(): ReactElement {
  const { whole, lost, place, setPlace, saveAsPapers, saveInFolder } = useReceiving();
  const filing = useAction(saveAsPapers);
  if (whole.length === 0)
    return (
      <Screen scroll>
        <ReceivedFiles whole={whole} lost={lost} />
        <EmptyState icon="share" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
      </Screen>
    );

  const options = PLACES.map((value) => ({ value, label: t(`inbox.places.${value}`) }));
  const header = (
    <>
      <ReceivedFiles whole={whole} lost={lost} />
      <Chips wrap options={options} value={place} onChange={setPlace} />
    </>
  );
  if (place === 'folder')
    return (
      <FolderChooser
        title={t('inbox.title')}
        confirmLabel={t('inbox.saveHere')}
        startId={null}
        header={header}
        onChosen={saveInFolder}
      />
    );
  return (
    <Screen title={t('inbox.title')}>
      <Page>
        {header}
        <Banner tone="neutral" message={t('inbox.papersHint')} />
      </Page>
      <View className="px-6 pb-6 pt-3">
        <Button
          label={t('inbox.savePapers', { count: whole.length })}
          busy={filing.busy}
          onPress={filing.run}
        />
      </View>
    </Screen>
  );
}
