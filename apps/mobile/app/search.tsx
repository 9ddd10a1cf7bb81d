import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Chips,
  List,
  RoundButton,
  SafeFrame,
  SearchField,
  Spinner,
} from '~/components/common';
import { FileActionsBar } from '~/components/drive/FileActionsBar';
import { Result } from '~/components/search/Result';
import { SelectButton } from '~/components/selection/SelectButton';
import { useSearch } from '~/hooks/search/useSearch';
import { describeError, t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

export default function SearchScreen(): ReactElement {
  const search = useSearch();
  const { results, rows, kinds, selection, isWaiting, error, retry, showMore } = search;
  const empty = results ? 'none' : 'start';
  return (
    <SafeFrame>
      <View className="flex-row items-center gap-2 py-2 pl-3 pr-6">
        <RoundButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        <View className="flex-1">
          <SearchField
            autoFocus
            label={t('search.field')}
            value={search.text}
            onChangeText={search.setText}
          />
        </View>
        {search.documents.length > 0 && <SelectButton selection={selection} />}
      </View>
      <List
        items={isWaiting && rows.length === 0 ? undefined : rows}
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
