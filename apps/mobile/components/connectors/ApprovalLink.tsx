import type { Challenge } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { Button, Card, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { copyText } from '~/services/clipboard';
import { t } from '~/services/i18n';
import { openWebsite } from '~/services/openWebsite';

/** An approval that is given on the service's own page, with a code. */
export function ApprovalLink({ url, code }: NonNullable<Challenge['link']>): ReactElement {
  const open = useAction(() => Promise.all([copyText(code), openWebsite(url)]));
  return (
    <Card>
      <Text variant="small" className="text-center">
        {t('connectors.challenge.link.message', { url })}
      </Text>
      <Text selectable variant="figure" className="text-center">
        {code}
      </Text>
      <Button
        variant="secondary"
        icon="link-external"
        label={t('connectors.challenge.link.open')}
        onPress={open.run}
      />
    </Card>
  );
}
