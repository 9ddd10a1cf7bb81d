import { DAY, type Share } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { Platform, Share as ShareSheet, View } from 'react-native';

import { Button, Card, Icon, RoundButton, Text, Touchable } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import type { Grants } from '~/hooks/sharing/useShares';
import { copyText } from '~/services/clipboard';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { formatDateTime } from '~/utils/format';

const LIFETIMES_IN_DAYS = [1, 7, 30, 90];

interface PublicLinkProps {
  link: Share;
  shares: Grants;
}

function Expiry({ link, shares }: PublicLinkProps): ReactElement {
  const choose = (): void =>
    showMenu({
      title: t('sharing.expiry.title'),
      actions: [
        ...LIFETIMES_IN_DAYS.map((count) => ({
          label: t('sharing.expiry.inDays', { count }),
          onPress: () => shares.expire(link, new Date(Date.now() + count * DAY).toISOString()),
        })),
        { label: t('sharing.expiry.never'), onPress: () => shares.expire(link, null) },
      ],
    });
  return (
    <Touchable onPress={choose} className="-my-1 min-h-11 flex-row items-center gap-2">
      <Icon name="clock" size={16} color="muted" />
      <Text variant="small" tone="muted" className="flex-1">
        {link.expiresAt
          ? t('sharing.expiry.on', { date: formatDateTime(link.expiresAt) })
          : t('sharing.expiry.none')}
      </Text>
      <Text variant="label" tone="accent">
        {t('sharing.expiry.change')}
      </Text>
    </Touchable>
  );
}

export function PublicLink({ link, shares }: PublicLinkProps): ReactElement {
  const url = link.url ?? '';
  const copy = useAction(() => copyText(url), { success: t('sharing.link.copied') });
  const send = useAction(() => ShareSheet.share({ message: url }));
  const revoke = useAction(() => shares.revoke(link));
  return (
    <Card>
      <Text selectable variant="small">
        {url}
      </Text>
      <Expiry link={link} shares={shares} />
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
