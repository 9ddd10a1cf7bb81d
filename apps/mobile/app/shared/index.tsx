import { openReceivedShares } from '@docvault/core/sharing';
import type { ReactElement } from 'react';

import { List, Screen, Title } from '~/components/common';
import { ReceivedRow } from '~/components/sharing/ReceivedRow';
import { useAccount, useFeature } from '~/hooks/account/useAccount';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';

export default function SharedWithMeScreen(): ReactElement {
  const { email } = useAccount();
  const { value, error, refresh } = useResource(useFeature(openReceivedShares));
  return (
    <Screen>
      <List
        items={value}
        error={error}
        onRefresh={refresh}
        keyOf={({ id }) => id}
        renderItem={(share) => <ReceivedRow share={share} />}
        header={<Title title={t('sharing.withMe.title')} />}
        empty={{
          icon: 'people',
          title: t('sharing.withMe.emptyTitle'),
          message: t('sharing.withMe.emptyMessage', { email }),
        }}
      />
    </Screen>
  );
}
