import { ItemType } from '@docvault/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, ErrorState, Screen, Skeleton, Title } from '~/components/common';
import { InviteForm } from '~/components/sharing/InviteForm';
import { Members } from '~/components/sharing/Members';
import { PublicLinks } from '~/components/sharing/PublicLinks';
import { SelectionLink } from '~/components/sharing/SelectionLink';
import { useShares } from '~/hooks/sharing/useShares';
import { describeError, t } from '~/services/i18n';

type Params = { type: string; id: string; name?: string };

function ItemShares(params: Params): ReactElement {
  const type = ItemType.catch('file').parse(params.type);
  const shares = useShares(type, params.id);
  const { value, error, refresh } = shares;
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton />;
  return (
    <Screen scroll>
      <Title title={t('common.share')} subtitle={params.name} />
      {value ? (
        <>
          {error ? <Banner tone="neutral" message={describeError(error)} /> : null}
          <InviteForm type={type} shares={shares} />
          <Members shares={shares} />
          <PublicLinks shares={shares} />
        </>
      ) : (
        waiting
      )}
    </Screen>
  );
}

export default function ShareScreen(): ReactElement {
  const params = useLocalSearchParams<Params>();
  return params.type === 'selection' ? (
    <SelectionLink id={params.id} />
  ) : (
    <ItemShares {...params} />
  );
}
