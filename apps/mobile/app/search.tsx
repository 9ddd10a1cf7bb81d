import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Chips, List, RoundButton, SafeFrame, Spinner } from '~/components/common';
import { FileActionsBar } from '~/components/drive/FileActionsBar';
import { QueryField } from '~/components/search/QueryField';
import { Result } from '~/components/search/Result';
import { SelectButton } from '~/components/selection/SelectButton';
import { useSearch } from '~/hooks/search/useSearch';
import { describeError, t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

/** A list lays out all its rows at each keystroke, so it is given more only as it is scrolled. */
const FIRST_ROWS = 100;

export default function SearchScreen(): ReactElement {
  const search = useSearch();
  const { results, rows, kinds, selection, isWaiting, error, retry, showMore } = search;
  const [count, setCount] = useState(FIRST_ROWS);
  const shown = useMemo(() => rows.slice(0, count), [rows, count]);
  const empty = results ? 'none' : 'start';
  return (
    <SafeFrame>
      <View className="flex-row items-center gap-2 py-2 pl-3 pr-6">
        <RoundButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        <View className="flex-1">
          <QueryField onWords={search.setWords} />
        </View>
        {search.documents.length > 0 && <SelectButton selection={selection} />}
      </View>
      <List
        items={isWaiting && rows.length === 0 ? undefined : shown}
        onEndReached={() => count < rows.length && setCount(count * 4)}
        topFor={search.words}
        onRefresh={retry}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => (typeof row === 'string' ? 'heading' : String('mime' in row))}
        renderItem={(row) =>
          results ? <Result row={row} results={results} search={search} /> : null
        }
        header={
          <>
            {error ? (
              <Banner
                tone="neutral"
                icon="cloud-offline"
                title={t('search.deviceOnly')}
                message={describeError(error)}
                action={{ label: t('common.retry'), onPress: retry }}
              />
            ) : null}
            {kinds.length > 1 && (
              <Chips
                value={search.kind}
                onChange={search.setKind}
                options={[undefined, ...kinds].map((value) => ({
                  value,
                  label: t(`search.kinds.${value ?? 'all'}`),
                }))}
              />
            )}
          </>
        }
        footer={
          showMore ? (
            <Button variant="secondary" label={t('search.more')} onPress={showMore} />
          ) : (
            isWaiting && rows.length > 0 && <Spinner />
          )
        }
        empty={{
          icon: 'search',
          title: t(`search.${empty}.title`),
          message: t(`search.${empty}.message`),
        }}
      />
      <FileActionsBar
        selection={selection}
        withTable={selection.items.some(({ id }) => results?.paperOf.has(id))}
      />
    </SafeFrame>
  );
}
