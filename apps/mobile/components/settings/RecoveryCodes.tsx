import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Banner, Button, Card, FormScreen, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { copySecret } from '~/services/clipboard';
import { t } from '~/services/i18n';
import { saveText } from '~/services/saveText';
import { toast } from '~/services/toast';
import { goBack } from '~/utils/navigation';

const FILE_NAME = 'docvault-recovery-codes.txt';

export function RecoveryCodes({
  codes,
  onDone,
}: {
  codes: string[];
  onDone(): void;
}): ReactElement {
  const text = codes.join('\n');
  const copy = useAction(() => copySecret(text), { success: t('common.copied') });
  const save = useAction(async () => {
    if (await saveText(FILE_NAME, 'text/plain', text))
      toast.success(t('settings.twoFactor.fileSaved'));
  });
  function finish(): void {
    onDone();
    goBack();
  }
  return (
    <FormScreen
      dirty
      leaveQuestion={{
        title: t('settings.twoFactor.leaveTitle'),
        message: t('settings.twoFactor.leaveMessage'),
        confirmLabel: t('settings.twoFactor.leave'),
      }}
      onDiscard={onDone}
      title={t('settings.twoFactor.recoveryTitle')}
      subtitle={t('settings.twoFactor.recoverySubtitle')}
      submit={{ label: t('settings.twoFactor.saved'), onPress: finish }}>
      <Banner tone="warning" message={t('settings.twoFactor.shownOnce')} />
      <Card>
        <Text
          selectable
          className="text-center"
          style={{ fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', lineHeight: 28 }}>
          {text}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-2">
          <Button variant="text" icon="copy" label={t('common.copy')} onPress={copy.run} />
          <Button
            variant="text"
            icon="download"
            label={t('settings.twoFactor.saveFile')}
            onPress={save.run}
          />
        </View>
      </Card>
    </FormScreen>
  );
}
