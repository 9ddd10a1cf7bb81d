import type { Paper } from '@docvault/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, RoundButton, Screen, SummaryCard, Title } from '~/components/common';
import { KeepRow } from '~/components/drive/KeepRow';
import { ExpiryBadge } from '~/components/papers/ExpiryBadge';
import { PaperDocument } from '~/components/papers/PaperDocument';
import { PaperLoading } from '~/components/papers/PaperLoading';
import { PaymentState } from '~/components/papers/PaymentState';
import { ReadingNotice } from '~/components/papers/ReadingNotice';
import { useAction } from '~/hooks/common/useAction';
import { usePaper } from '~/hooks/papers/usePapers';
import { useBulkRun } from '~/hooks/selection/useBulkRun';
import { useHandOver } from '~/hooks/selection/useHandOver';
import { t } from '~/services/i18n';
import { confirm } from '~/stores/overlays';
import { goBack } from '~/utils/navigation';
import { amountOf, fileOf, paperIcons, titleOf } from '~/utils/paperLooks';

export default function PaperScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: paper, ...loading } = usePaper(id);
  const run = useBulkRun();
  const handOver = useHandOver();
  const trash = useAction(async (paper: Paper) => {
    const confirmed = await confirm({
      title: t('papers.delete.title'),
      message: t('papers.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await run({ kind: 'trash' }, [fileOf(paper)], (left) => left.length === 0 && goBack());
    await loading.refresh();
  });
  if (!paper) return <PaperLoading {...loading} />;

  const edit = (): void => router.push({ pathname: '/papers/edit', params: { id } });
  const amount = amountOf(paper);
  const isIncomplete = paper.type === 'invoice' && !(amount && paper.issuer && paper.issuedOn);
  return (
    <Screen
      scroll
      actions={
        <>
          <RoundButton icon="trash" label={t('common.delete')} onPress={() => trash.run(paper)} />
          <RoundButton icon="pencil" label={t('common.edit')} onPress={edit} />
          <RoundButton
            icon="paper-airplane"
            label={t('selection.send.action')}
            onPress={() => handOver([fileOf(paper)])}
          />
        </>
      }>
      <View>
        <Title title={titleOf(paper)} />
        <ExpiryBadge paper={paper} />
      </View>
      {amount ? (
        <SummaryCard
          icon={paperIcons[paper.type]}
          label={t('papers.fields.amount')}
          value={amount}
        />
      ) : null}
      <ReadingNotice paper={paper} />
      {isIncomplete && !paper.reading && (
        <Banner
          tone="neutral"
          message={t('papers.incomplete.message')}
          action={{ label: t('papers.incomplete.action'), onPress: edit }}
        />
      )}
      <PaperDocument paper={paper} />
      {(paper.type === 'invoice' || paper.transactionId !== null) && <PaymentState paper={paper} />}
      <KeepRow item={fileOf(paper)} />
    </Screen>
  );
}
