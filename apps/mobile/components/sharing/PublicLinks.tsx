import type { ReactElement } from 'react';
import { Platform, Share, View } from 'react-native';

import { InheritedRow } from './InheritedRow';

import { Button, Card, RoundButton, Section, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import type { Shares } from '~/hooks/sharing/useShares';
import { copyText } from '~/services/clipboard';
import { t } from '~/services/i18n';

function PublicLink({ url, onRevoke }: { url: string; onRevoke(): unknown }): ReactElement {
  const copy = useAction(() => copyText(url), {
    success: t('sharing.link.copied'),
  });
  const send = useAction(() => Share.share({ message: url }));
  const revoke = useAction(onRevoke);
  return (
    <Card>
      <Text selectable variant="small">
        {url}
      </Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Button compact variant="secondary" label={t('sharing.link.copy')} onPress={copy.run} />
        </View>
        {Platform.OS !== 'web' && (
          <RoundButton variant="grey" icon="share" label={t('common.share')} onPress={send.run} />
        )}
        <RoundButton
          variant="grey"
          icon="trash"
          label={t('sharing.link.revoke')}
          onPress={revoke.run}
        />
      </View>
    </Card>
  );
}

export function PublicLinks({ shares }: { shares: Shares }): ReactElement {
  const create = useAction(shares.createLink);
  const links = shares.value?.flatMap((share) =>
    share.url && !share.inheritedFrom ? (
      <PublicLink key={share.id} url={share.url} onRevoke={() => shares.revoke(share)} />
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
        ({ id, url, inheritedFrom }) =>
          url !== null &&
          inheritedFrom && (
            <InheritedRow
              key={id}
              icon="link"
              title={t('sharing.link.anyone')}
              from={inheritedFrom}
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
