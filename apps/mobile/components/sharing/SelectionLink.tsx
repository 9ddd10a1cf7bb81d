import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PublicLink } from './PublicLink';

import { List, Screen, Text, Title } from '~/components/common';
import { FileRow } from '~/components/drive/FileRow';
import { useListing } from '~/hooks/drive/useDrive';
import { useGrants } from '~/hooks/sharing/useShares';
import { t } from '~/services/i18n';

/** The link of a selection, above what it gives access to. */
export function SelectionLink({ id }: { id: string }): ReactElement {
  const shares = useGrants(id);
  const { tree } = useListing();
  const [link] = shares.value ?? [];
  const entries = (link?.selection?.itemIds ?? [])
    .flatMap((itemId) => tree.get(itemId) ?? [])
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  return (
    <Screen>
      <List
        items={shares.value && entries}
        error={shares.error}
        onRefresh={shares.refresh}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <FileRow
            entry={entry}
            onPress={
              entry.type === 'folder'
                ? () => router.dismissTo({ pathname: '/drive', params: { folder: entry.id } })
                : undefined
            }
          />
        )}
        header={
          link && (
            <>
              <Title title={t('sharing.link.title')} subtitle={t('sharing.link.hint')} />
              <PublicLink link={link} shares={shares} />
              <Text variant="heading">{link.selection?.name}</Text>
            </>
          )
        }
        empty={{
          icon: 'unlink',
          tone: 'neutral',
          title: t('common.unavailable'),
          message: t(link ? 'sharing.link.emptied' : 'sharing.link.ended'),
        }}
      />
    </Screen>
  );
}
