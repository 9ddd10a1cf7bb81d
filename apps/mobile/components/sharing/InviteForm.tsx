import { Email, ShareRole, type ItemType } from '@docvault/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Chips, Input, Text, verbatim } from '~/components/common';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import type { Shares } from '~/hooks/sharing/useShares';
import { describeError, t } from '~/services/i18n';
import { toast } from '~/services/toast';

export function InviteForm({ type, shares }: { type: ItemType; shares: Shares }): ReactElement {
  const account = useAccount();
  const [typed, setTyped] = useState('');
  const [role, setRole] = useState<ShareRole>('viewer');
  const [problem, setProblem] = useState<string>();

  const invite = useAction(async () => {
    const email = Email.safeParse(typed).data;
    if (!email) return setProblem(t('sharing.invite.invalid'));
    if (email === account.email) return setProblem(t('sharing.invite.self'));
    try {
      const { inviteeUserId } = await shares.invite(email, role);
      setTyped('');
      setProblem(undefined);
      toast.success(t(`sharing.invite.${inviteeUserId ? 'shared' : 'mailed'}`, { email }));
    } catch (error) {
      setProblem(describeError(error));
    }
  });

  return (
    <View className="gap-3">
      <Input
        {...verbatim}
        label={t('sharing.invite.label')}
        placeholder={t('sharing.invite.placeholder')}
        icon="mail"
        inputMode="email"
        enterKeyHint="send"
        error={problem}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={invite.run}
      />
      <Chips
        wrap
        options={ShareRole.options.map((value) => ({ value, label: t(`sharing.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      {role === 'editor' && (
        <Text variant="small" tone="muted">
          {t(`sharing.invite.hints.${type}`)}
        </Text>
      )}
      <Button label={t('sharing.invite.submit')} busy={invite.busy} onPress={invite.run} />
    </View>
  );
}
