import { createSiteRemote } from '@docvault/core/connectors';
import { hasCode, type SiteInput } from '@docvault/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AddressBar, TypingField } from './SiteControls';
import { SitePicture } from './SitePicture';

import { Banner, Button, Skeleton, Text } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { describeError, t } from '~/services/i18n';
import { toast } from '~/services/toast';

export function TakeOver({ accountId }: { accountId: string }): ReactElement {
  const account = useAccount();
  const [remote] = useState(() => createSiteRemote(account, accountId));
  const { screen, error } = useStore(remote.state);
  // Whatever moves the site's focus starts the typing afresh.
  const [focusMoves, setFocusMoves] = useState(0);
  const [unfilled, setUnfilled] = useState(false);
  const finish = useAction(() => remote.send({ kind: 'done' }));
  useEffect(remote.watch, [remote]);

  function send(input: SiteInput): void {
    if (input.kind !== 'type' && input.kind !== 'scroll') setFocusMoves((count) => count + 1);
    setUnfilled(false);
    remote.send(input).catch((failure: unknown) => {
      if (hasCode(failure, 'conflict')) setUnfilled(true);
      else if (!hasCode(failure, 'gone')) toast.failure(failure);
    });
  }

  return (
    <View className="flex-1 gap-2 px-3 pb-3">
      {error && !hasCode(error, 'gone') ? (
        <Banner tone="error" message={describeError(error)} />
      ) : null}
      {screen?.picture ? (
        <>
          <AddressBar screen={screen} onInput={send} />
          {unfilled && <Banner tone="warning" message={t('connectors.takeOver.nothingToFill')} />}
          <SitePicture picture={screen.picture} onInput={send} />
          <View className="min-h-20 justify-center">
            {screen.focus ? (
              <TypingField key={focusMoves} screen={screen} onInput={send} />
            ) : (
              <Text variant="small" tone="muted" className="text-center">
                {t('connectors.takeOver.help')}
              </Text>
            )}
          </View>
          <Button
            icon="check"
            label={t('connectors.takeOver.done')}
            busy={finish.busy}
            onPress={finish.run}
          />
        </>
      ) : (
        <Skeleton />
      )}
    </View>
  );
}
