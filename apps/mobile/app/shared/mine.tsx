import { createNotes } from '@docvault/core/notes';
import { byItem, openOwnShares, type SharedItem } from '@docvault/core/sharing';
import type { Share } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconTile, List, Row, Screen, Title } from '~/components/common';
import { Thumbnail } from '~/components/drive/Thumbnail';
import { useFeature } from '~/hooks/account/useAccount';
import { useResource } from '~/hooks/common/useResource';
import { useListing } from '~/hooks/drive/useDrive';
import { noteName } from '~/hooks/notes/useNotes';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';

function audienceOf({ inviteeEmail, expiresAt }: Share): string {
  if (inviteeEmail) return inviteeEmail;
  return expiresAt
    ? t('drive.sharedByMe.linkUntil', { date: formatDate(expiresAt) })
    : t('drive.sharedByMe.link');
}

export default function SharedByMeScreen(): ReactElement {
  const { value, error, refresh } = useResource(useFeature(openOwnShares));
  const { tree } = useListing();
  const notes = useStore(useFeature(createNotes).state).value;

  function renderRow({ type, id, name: title, shares }: SharedItem): ReactElement {
    const entry = tree.get(id);
    const name =
      title ?? entry?.name ?? noteName(notes?.find((note) => note.id === id)?.title ?? '');
    const icon = type === 'note' ? 'note' : 'stack';
    return (
      <Row
        leading={entry ? <Thumbnail file={entry} /> : <IconTile square name={icon} />}
        title={name}
        subtitle={[...new Set(shares.map(audienceOf))].join(' · ')}
        onPress={() => router.push({ pathname: '/share', params: { type, id, name } })}
      />
    );
  }

  return (
    <Screen>
      <List
        items={value && byItem(value, tree)}
        error={error}
        onRefresh={refresh}
        keyOf={({ id }) => id}
        renderItem={renderRow}
        header={<Title title={t('drive.sharedByMe.title')} />}
        empty={{
          icon: 'link',
          title: t('drive.sharedByMe.noneTitle'),
          message: t('drive.sharedByMe.noneMessage'),
        }}
      />
    </Screen>
  );
}
