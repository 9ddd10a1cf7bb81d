import { createSuggestions } from '@docvault/core/connectors';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { iconOf } from './looks';

import { RoundButton, Row } from '~/components/common';
import { useFeature } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';

/** More would push the papers off the screen. The next shows once one has been dealt with. */
const SHOWN = 2;

export function Suggestions(): ReactElement[] {
  const suggestions = useFeature(createSuggestions);
  const { value = [] } = useResource(suggestions);
  const dismiss = useAction(suggestions.dismiss);
  return value
    .slice(0, SHOWN)
    .map(({ slug, name, category }) => (
      <Row
        key={slug}
        icon={iconOf(category)}
        title={t('connectors.suggestion.title', { name })}
        subtitle={t('connectors.suggestion.reason')}
        onPress={() => router.push(`/connectors/connect/${slug}`)}
        action={
          <RoundButton
            icon="x"
            label={t('connectors.suggestion.dismiss', { name })}
            onPress={() => dismiss.run(slug)}
          />
        }
      />
    ));
}
