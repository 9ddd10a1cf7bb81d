import { dateOf } from '@docvault/core/papers';
import { Category, type Paper, type Transaction } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, IconTile, Text, Touchable, type IconName } from '~/components/common';
import { t } from '~/services/i18n';
import { formatDate, formatMoney } from '~/utils/format';

const ICONS: Record<Category, IconName> = {
  groceries: 'package',
  dining: 'flame',
  transport: 'milestone',
  travel: 'paper-airplane',
  energy: 'zap',
  telecom: 'device-mobile',
  insurance: 'shield-check',
  health: 'heart',
  housing: 'home',
  taxes: 'law',
  subscriptions: 'sync',
  shopping: 'tag',
  cash: 'download',
  fees: 'organization',
  transfer: 'arrow-switch',
  income: 'arrow-down-left',
  other: 'credit-card',
};

interface TransactionRowProps {
  transaction: Transaction;
  currency: string;
  invoice: Paper | undefined;
}

/** Unlike other rows it gives its title two lines: a bank's label starts with its least telling words. */
export function TransactionRow({
  transaction,
  currency,
  invoice,
}: TransactionRowProps): ReactElement {
  const { label, amountCents, category } = transaction;
  const known = Category.safeParse(category).data;
  const isCredit = amountCents > 0;
  return (
    <Touchable
      onPress={invoice && (() => router.push(`/papers/${invoice.id}`))}
      className="min-h-16 flex-row items-center gap-3 rounded-card bg-card py-3 pl-3 pr-4">
      <IconTile name={ICONS[known ?? 'other']} tone={isCredit ? 'success' : 'neutral'} size={40} />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="label" numberOfLines={2}>
              {label}
            </Text>
            <Text variant="caption" tone="muted">
              {known ? t(`banks.categories.${known}`) : category.replaceAll('_', ' ')}
            </Text>
          </View>
          <Text variant="strong" tone={isCredit ? 'success' : 'ink'}>
            {formatMoney(amountCents, currency, { signed: true })}
          </Text>
        </View>
        {invoice && (
          <View className="flex-row">
            <Badge
              tone="accent"
              icon="paperclip"
              label={t('banks.invoice', { date: formatDate(dateOf(invoice), 'd MMM') })}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}
