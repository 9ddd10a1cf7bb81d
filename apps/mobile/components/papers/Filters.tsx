import type { Facet } from '@docvault/core/papers';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Chips, Field, RoundButton, SearchField, Sheet, Text } from '~/components/common';
import type { PaperList } from '~/hooks/papers/usePaperList';
import { useServices } from '~/hooks/papers/usePapers';
import { t } from '~/services/i18n';
import { typeOptions } from '~/utils/paperLooks';

const IN_SHEET = ['year', 'slug', 'issuer'] as const;
const MOST_ISSUERS = 24;

interface FacetProps {
  list: PaperList;
  facet: (typeof IN_SHEET)[number];
  labelOf(facet: Facet, value: string): string;
  onChosen(): void;
}

function FacetField({ list, facet, labelOf, onChosen }: FacetProps): ReactElement | null {
  const all = list.valuesOf(facet);
  if (all.length === 0) return null;
  const values =
    facet === 'year'
      ? all.sort().reverse()
      : all.slice(0, MOST_ISSUERS).sort((a, b) => a.localeCompare(b));
  const chosen = list.filter[facet];
  return (
    <Field
      label={t(`papers.filter.${facet}`)}
      hint={values.length < all.length ? t('papers.filter.commonest') : undefined}>
      <Chips<string | undefined>
        wrap
        options={values.map((value) => ({ value, label: labelOf(facet, value) }))}
        value={chosen}
        onChange={(value) => {
          onChosen();
          list.narrow({ [facet]: value === chosen ? undefined : value });
        }}
      />
    </Field>
  );
}

/** The search field, the types, and a sheet for the other filters. */
export function Filters({ list }: { list: PaperList }): ReactElement {
  const { filter, narrow } = list;
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const services = useServices();
  const labelOf: FacetProps['labelOf'] = (facet, value) =>
    (facet === 'slug' && services.find(({ slug }) => slug === value)?.name) || value;
  const active = IN_SHEET.flatMap((facet) =>
    filter[facet] ? { facet, name: labelOf(facet, filter[facet]) } : []
  );
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField label={t('papers.search')} value={list.text} onChangeText={list.setText} />
        </View>
        <RoundButton
          icon="filter"
          variant="grey"
          label={t('papers.filter.title')}
          onPress={() => setChoosing(true)}
        />
      </View>
      <Chips
        options={[{ value: undefined, label: t('papers.filter.all') }, ...typeOptions()]}
        value={filter.type}
        onChange={(type) => narrow({ type })}
      />
      {active.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {active.map(({ facet, name }) => (
            <View key={facet} className="max-w-full">
              <Button
                compact
                icon="x"
                variant="secondary"
                label={name}
                spokenLabel={t('papers.filter.remove', { name })}
                onPress={() => narrow({ [facet]: undefined })}
              />
            </View>
          ))}
        </View>
      )}
      <Sheet visible={choosing} title={t('papers.filter.title')} onClose={close}>
        <View className="gap-4">
          {list.value?.length === 0 && <Text tone="muted">{t('papers.filter.none')}</Text>}
          {IN_SHEET.map((facet) => (
            <FacetField key={facet} list={list} facet={facet} labelOf={labelOf} onChosen={close} />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
