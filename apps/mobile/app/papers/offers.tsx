import { createPaperOffers } from '@docvault/core/papers';
import type { PaperOffer } from '@docvault/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, List, Screen, Title } from '~/components/common';
import { PaperRow } from '~/components/papers/PaperRow';
import { useFeature } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { useResource } from '~/hooks/common/useResource';
import { useBulkRun } from '~/hooks/selection/useBulkRun';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';
import { fileOf } from '~/utils/paperLooks';

export default function PaperOffersScreen(): ReactElement {
  const { value: offers, error, refresh } = useResource(useFeature(createPaperOffers));
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const ticked = offers?.filter(({ fileId }) => !unticked.has(fileId)) ?? [];
  const count = ticked.length;
  const hasAll = count === offers?.length;
  const run = useBulkRun();
  const settle = useAction(async (kind: 'filePaper' | 'dismissPaper') => {
    await run({ kind }, ticked.map(fileOf), (left) => hasAll && left.length === 0 && goBack());
    await refresh();
    setUnticked(new Set());
  });

  function toggle({ fileId }: PaperOffer): void {
    const after = new Set(unticked);
    if (!after.delete(fileId)) after.add(fileId);
    setUnticked(after);
  }

  return (
    <Screen
      actions={
        offers?.length ? (
          <Button
            variant="text"
            label={t(hasAll ? 'selection.none' : 'selection.all')}
            onPress={() => setUnticked(new Set(hasAll ? offers.map(({ fileId }) => fileId) : []))}
          />
        ) : null
      }>
      <List
        items={offers}
        error={error}
        onRefresh={refresh}
        keyOf={({ fileId }) => fileId}
        renderItem={(offer) => (
          <PaperRow
            paper={offer}
            selected={!unticked.has(offer.fileId)}
            onPress={() => toggle(offer)}
          />
        )}
        header={<Title title={t('papers.offers.title')} subtitle={t('papers.offers.subtitle')} />}
        empty={{
          icon: 'light-bulb',
          tone: 'neutral',
          title: t('papers.offers.noneTitle'),
          message: t('papers.offers.noneMessage'),
        }}
      />
      {offers?.length ? (
        <View className="flex-row gap-2 px-6 pb-6 pt-3">
          <Button
            variant="secondary"
            label={t('papers.offers.dismiss')}
            disabled={count === 0 || settle.busy}
            onPress={() => settle.run('dismissPaper')}
          />
          <View className="flex-1">
            <Button
              label={t('papers.offers.accept', { count })}
              disabled={count === 0}
              busy={settle.busy}
              onPress={() => settle.run('filePaper')}
            />
          </View>
        </View>
      ) : null}
    </Screen>
  );
}
