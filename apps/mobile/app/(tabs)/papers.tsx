import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chips, List, RoundButton, SettingsRow, Title } from '~/components/common';
import { Suggestions } from '~/components/connectors/Suggestions';
import { Drafts } from '~/components/papers/Drafts';
import { PaperRow } from '~/components/papers/PaperRow';
import { usePaperList, useServices } from '~/hooks/papers/usePapers';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { typeOptions } from '~/utils/paperLooks';

const addPaper = (): void => router.push('/papers/new');

export default function PapersScreen(): ReactElement {
  const { value: papers, error, refresh, filter, setFilter } = usePaperList();
  const services = useServices();
  const service = services.find(({ slug }) => slug === filter.slug);
  const isFiltered = Boolean(filter.type ?? filter.slug);

  const chooseService = (): void =>
    showMenu({
      title: t('papers.filter.service'),
      actions: [{ slug: undefined, name: t('papers.filter.anySource') }, ...services].map(
        ({ slug, name }) => ({
          label: name,
          selected: slug === filter.slug,
          onPress: () => setFilter({ ...filter, slug }),
        })
      ),
    });

  return (
    <List
      items={papers}
      error={error}
      onRefresh={refresh}
      keyOf={({ id }) => id}
      renderItem={(paper) => <PaperRow paper={paper} />}
      header={
        <>
          <Title
            title={t('common.areas.papers')}
            subtitle={service && t('papers.filter.from', { name: service.name })}>
            {services.length > 0 && (
              <RoundButton
                icon="filter"
                variant="grey"
                label={t('papers.filter.service')}
                onPress={chooseService}
              />
            )}
            <RoundButton
              icon="plus"
              variant="accent"
              label={t('papers.add.title')}
              onPress={addPaper}
            />
          </Title>
          <SettingsRow
            icon="plug"
            title={t('papers.connectors.title')}
            subtitle={t('papers.connectors.subtitle')}
            onPress={() => router.push('/connectors')}
          />
          <Suggestions />
          {(isFiltered || Boolean(papers?.length)) && (
            <Chips
              options={[{ value: undefined, label: t('papers.filter.all') }, ...typeOptions()]}
              value={filter.type}
              onChange={(type) => setFilter({ ...filter, type })}
            />
          )}
          <Drafts />
        </>
      }
      empty={
        isFiltered
          ? {
              icon: 'filter',
              tone: 'neutral',
              title: t('papers.filter.none'),
              action: {
                label: t('papers.filter.clear'),
                variant: 'secondary',
                onPress: () => setFilter({}),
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
  );
}
