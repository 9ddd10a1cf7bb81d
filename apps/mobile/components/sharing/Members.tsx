import { ShareRole, type Share } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Avatar } from './Avatar';
import { InheritedRow } from './InheritedRow';

import { RoundButton, Row, Section } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import type { Shares } from '~/hooks/sharing/useShares';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';

interface MemberProps {
  email: string;
  share: Share;
  shares: Shares;
}

function Member({ email, share, shares }: MemberProps): ReactElement {
  const role = t(`sharing.roles.${share.role}`);
  const person = {
    leading: <Avatar email={email} />,
    title: email,
    subtitle: share.inviteeUserId ? role : t('sharing.members.pending', { role }),
  };
  if (share.inheritedFrom) return <InheritedRow {...person} from={share.inheritedFrom} />;

  const showActions = (): void =>
    showMenu({
      title: email,
      actions: [
        ...ShareRole.options.map((option) => ({
          label: t(`sharing.roles.${option}`),
          icon: option === 'editor' ? ('pencil' as const) : ('eye' as const),
          selected: option === share.role,
          onPress: () => shares.invite(email, option),
        })),
        {
          label: t('sharing.members.revoke'),
          icon: 'x-circle',
          destructive: true,
          onPress: () => shares.revoke(share),
        },
      ],
    });
  return (
    <Row
      {...person}
      action={
        <RoundButton
          icon="kebab-horizontal"
          label={t('common.actionsFor', { name: email })}
          onPress={showActions}
        />
      }
    />
  );
}

export function Members({ shares }: { shares: Shares }): ReactElement {
  const { email } = useAccount();
  return (
    <Section title={t('sharing.members.title')}>
      <Row leading={<Avatar email={email} />} title={email} subtitle={t('sharing.members.owner')} />
      {shares.value?.map(
        (share) =>
          share.inviteeEmail !== null && (
            <Member key={share.id} email={share.inviteeEmail} share={share} shares={shares} />
          )
      )}
    </Section>
  );
}
