import { totalsOf } from '@docvault/core/papers';
import type { Paper } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/common';
import { t } from '~/services/i18n';
import { formatMoney } from '~/utils/format';

interface TallyProps {
  papers: Paper[];
  isFromText: boolean;
}

/** How many papers are shown, and their total in each currency. */
export function Tally({ papers, isFromText }: TallyProps): ReactElement {
  return (
    <View role="status" className="flex-row gap-4 rounded-card bg-accentTint px-4 py-3">
      <Text variant="label" tone="accent" className="flex-1 pt-px">
        {t(isFromText ? 'papers.countInText' : 'papers.count', { count: papers.length })}
      </Text>
      <View className="items-end">
        {totalsOf(papers).map(({ currency, amountCents }) => (
          <Text key={currency} variant="strong">
            {formatMoney(amountCents, currency)}
          </Text>
        ))}
      </View>
    </View>
  );
}
