import { dateOf } from '@docvault/core/papers';
import { excerptOf, type Results } from '@docvault/core/search';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { Row, Text } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { openPaper } from '~/components/papers/PaperRow';
import { areaIcons } from '~/constants/areas';
import { useDrive } from '~/hooks/drive/useDrive';
import { noteName } from '~/hooks/notes/useNotes';
import type { ResultRow, Search } from '~/hooks/search/useSearch';
import { t } from '~/services/i18n';
import { folderName, sizeAndDate } from '~/utils/fileKinds';
import { formatDate, formatMoney, formatNumber } from '~/utils/format';
import { openFolder } from '~/utils/navigation';
import { amountOf, titleOf } from '~/utils/paperLooks';

function Snippet({ text = '', words }: { text?: string; words: string }): ReactElement | null {
  const pieces = useMemo(() => excerptOf(text, words), [text, words]);
  if (!text) return null;
  return (
    <Text variant="small" numberOfLines={2}>
      {pieces.map((piece, index) =>
        piece.isMatch ? (
          <Text key={index} variant="label" tone="accent">
            {piece.text}
          </Text>
        ) : (
          piece.text
        )
      )}
    </Text>
  );
}

interface ResultProps {
  row: ResultRow;
  results: Results;
  search: Search;
}

export function Result({ row, results, search }: ResultProps): ReactElement {
  const { words, documents, selection } = search;
  const { tree } = useDrive().listing.state.getState();
  if (typeof row === 'string')
    return (
      <Text role="heading" variant="label" tone="muted" className="pt-2">
        {t(`search.kinds.${row}`)} · {formatNumber(results[row].length)}
      </Text>
    );
  if ('snippet' in row)
    return (
      <Row icon="note" title={noteName(row.title)} onPress={() => router.push(`/notes/${row.id}`)}>
        <Snippet text={row.snippet} words={words} />
      </Row>
    );
  if ('label' in row)
    return (
      <Row
        icon={areaIcons.banks}
        tone="neutral"
        title={row.label}
        subtitle={formatDate(row.date)}
        trailing={formatMoney(row.amountCents, row.currency, { signed: true })}
        onPress={() => router.push(`/banks/${row.bankAccountId}`)}
      />
    );

  const paper = results.paperOf.get(row.id);
  const details = paper && [formatDate(dateOf(paper)), amountOf(paper)].filter(Boolean).join(' · ');
  return (
    <FileRow
      entry={row}
      title={paper && titleOf(paper)}
      subtitle={details ?? sizeAndDate(row)}
      folder={tree.get(row.id) ? folderName(tree, row.parentId) : t('drive.shared')}
      among={documents}
      selection={selection}
      onPress={
        row.type === 'folder' ? () => openFolder(tree, row.id) : paper && (() => openPaper(paper))
      }>
      <Snippet text={results.snippetOf.get(row.id)} words={words} />
    </FileRow>
  );
}
