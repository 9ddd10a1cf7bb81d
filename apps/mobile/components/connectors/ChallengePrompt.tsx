import type { Sequel } from '@docvault/core/connectors';
import type { Challenge } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ApprovalLink } from './ApprovalLink';
import { FieldInputs } from './FieldInputs';

import { Banner, Button } from '~/components/common';
import type { Action } from '~/hooks/common/useAction';
import { useFields } from '~/hooks/connectors/useFields';
import { t } from '~/services/i18n';

interface Props {
  challenge: Challenge;
  fetchNow: Action<[sequel?: Sequel]>;
}

export function ChallengePrompt({ challenge, fetchNow }: Props): ReactElement {
  const { kind, message, link, fields } = challenge;
  const form = useFields(fields);

  function answer(): void {
    const answers = form.check();
    if (answers) fetchNow.run({ answers });
  }

  return (
    <View className="gap-4">
      {link ? (
        <ApprovalLink {...link} />
      ) : (
        <Banner
          tone="warning"
          icon="device-mobile"
          title={t(`connectors.challenge.${kind}.title`)}
          message={message || t(`connectors.challenge.${kind}.message`)}
        />
      )}
      <FieldInputs oneTime form={form} onSubmit={answer} />
      <View className="gap-1">
        <Button
          label={t(`connectors.challenge.${kind}.submit`)}
          onPress={answer}
          busy={fetchNow.busy}
        />
        <Button
          variant="text"
          label={t(`connectors.challenge.${kind}.again`)}
          onPress={fetchNow.run}
        />
      </View>
    </View>
  );
}
