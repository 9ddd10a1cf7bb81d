import { withMonths } from '@docvault/core/papers';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { List, RoundButton, SettingsRow, Text, Title } from '~/components/common';
import { Suggestions } from '~/components/connectors/Suggestions';
import { Drafts } from '~/components/papers/Drafts';
import { Filters } from '~/components/papers/Filters';
import { OffersRow } from '~/components/papers/OffersRow';
import { openPaper, PaperRow } from '~/components/papers/PaperRow';
import { Tally } from '~/components/papers/Tally';
import { SelectButton } from '~/components/selection/SelectButton';
import { SelectionBar } from '~/components/selection/SelectionBar';
import { useKeeping } from '~/hooks/drive/useKeeping';
import { usePaperList } from '~/hooks/papers/usePaperList';
import { useBulkActions } from '~/hooks/selection/useBulkActions';
import { useSelection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';
import { fileOf, today } from '~/utils/paperLooks';

const addPaper = (): void => router.push('/papers/new');

function Heading({ month }: { month: string }): ReactElement {
  const isMonth = month !== 'soon';
  return (
    <Text
      role="heading"
      variant="label"
      tone="muted"
      className={`pt-2 ${isMonth ? 'capitalize' : 'normal-case'}`}>
      {isMonth ? formatDate(month, 'LLLL y') : t('papers.expiry.heading')}
    </Text>
  );
}

export default function PapersScreen(): ReactElement {
  const list = usePaperList();
  const { value: papers, hasAny, isNarrowed } = list;
  const rows = useMemo(() => papers && withMonths(papers, today()), [papers]);
  const selection = useSelection(papers, ({ fileId }) => fileId, list.all);
  const files = useMemo(() => selection.items.map(fileOf), [selection.items]);
  const keeping = useKeeping();
  const bulk = useBulkActions(files, selection.keepOnly, { withTable: true });

  return (
    <>
      <List
        items={rows}
        error={list.error}
        onRefresh={list.refresh}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={(row) =>
          typeof row === 'string' ? (
            <Heading month={row} />
          ) : (
            <PaperRow paper={row} {...selection.rowProps(row, () => openPaper(row))} />
          )
        }
        header={
          <>
            <Title title={t('common.areas.papers')}>
              {hasAny && <SelectButton selection={selection} />}
              <RoundButton
                icon="plus"
                variant="accent"
                label={t('papers.add.title')}
                onPress={addPaper}
              />
            </Title>
            {(hasAny || isNarrowed) && <Filters list={list} />}
            {!isNarrowed && (
              <>
                <SettingsRow
                  icon="plug"
                  title={t('papers.connectors.title')}
                  subtitle={t('papers.connectors.subtitle')}
                  onPress={() => router.push('/connectors')}
                />
                <Suggestions />
                <OffersRow />
              </>
            )}
            <Drafts />
            {papers?.length ? <Tally papers={papers} isFromText={list.isFromText} /> : null}
          </>
        }
        empty={
          isNarrowed
            ? {
                icon: 'search',
                tone: 'neutral',
                title: t('papers.filter.none'),
                action: {
                  label: t('papers.filter.clear'),
                  variant: 'secondary',
                  onPress: list.showAll,
                },
              }
            : {
                icon: 'id-badge',
                title: t('papers.empty.title'),
                message: t('papers.empty.message'),
                action: { label: t('papers.add.title'), onPress: addPaper },
              }
        }
      />
      <SelectionBar
        selection={selection}
        actions={[
          bulk.send,
          bulk.setType,
          bulk.trash,
          keeping(files, selection.clear),
          bulk.move,
          bulk.copy,
        ]}
      />
    </>
  );
}
