import type { ReactElement } from 'react';

import { InheritedRow } from './InheritedRow';
import { PublicLink } from './PublicLink';

import { Button, Section, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import type { Shares } from '~/hooks/sharing/useShares';
import { t } from '~/services/i18n';

export function PublicLinks({ shares }: { shares: Shares }): ReactElement {
  const create = useAction(shares.createLink);
  const links = shares.value?.flatMap((share) =>
    share.url && !share.inheritedFrom ? (
      <PublicLink key={share.id} link={share} shares={shares} />
    ) : (
      []
    )
  );
  return (
    <Section title={t('sharing.link.title')}>
      <Text variant="small" tone="muted" className="-mt-2 mb-1">
        {t('sharing.link.hint')}
      </Text>
      {shares.value?.map(
        ({ id, url, inheritedFrom, selection }) =>
          url !== null &&
          inheritedFrom && (
            <InheritedRow
              key={id}
              icon="link"
              title={t('sharing.link.anyone')}
              from={inheritedFrom}
              type={selection ? 'selection' : 'folder'}
            />
          )
      )}
      {links?.length ? (
        links
      ) : (
        <Button
          variant="secondary"
          icon="link"
          label={t('sharing.link.create')}
          busy={create.busy}
          onPress={create.run}
        />
      )}
    </Section>
  );
}
