import { loginFields } from '@docvault/core/passwords';
import { asSettled, type Conflict } from '@docvault/core/vault';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LoginLines } from './LoginLines';
import { nameOf } from './Monogram';

import { Button, EmptyState, Screen, Section, Title } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useConflicts, useVault } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';

function Versions({ conflict }: { conflict: Conflict }): ReactElement {
  const vault = useVault();
  const logins = { first: conflict.first.login, second: asSettled(conflict.second.login) };
  const differing = loginFields.filter((field) => logins.first[field] !== logins.second[field]);
  const keep = useAction(async (version: keyof Conflict) => {
    const sure = await confirm({
      title: t('vault.conflict.confirmTitle'),
      message: t('vault.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    await vault.settle(conflict, version);
    router.dismissTo('/pass');
    toast.success(t('vault.conflict.settled'));
  });
  return (
    <>
      <Title
        title={t('vault.conflict.bothKept')}
        subtitle={t(differing.length > 0 ? 'vault.conflict.differ' : 'vault.conflict.same', {
          name: nameOf(conflict.first),
        })}
      />
      {(['first', 'second'] as const).map((version) => (
        <Section key={version} title={t(`vault.conflict.${version}.title`)}>
          <LoginLines login={logins[version]} fields={differing} />
          <Button
            compact
            variant="secondary"
            label={t(`vault.conflict.${version}.keep`)}
            onPress={() => keep.run(version)}
          />
        </Section>
      ))}
    </>
  );
}

export function Comparison({ id }: { id: string }): ReactElement {
  const [conflict] = useConflicts(id);
  return (
    <Screen scroll>
      {conflict ? (
        <Versions conflict={conflict} />
      ) : (
        <EmptyState icon="check" tone="success" title={t('vault.conflict.settled')} />
      )}
    </Screen>
  );
}
