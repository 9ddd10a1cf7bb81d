import type { MonthSpending } from '@docvault/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit';

import { Card, Text } from '~/components/common';
import { fonts } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';
import { formatDate, formatMoney, formatNumber } from '~/utils/format';

const HEIGHT = 176;
const LIBRARY_BAR_WIDTH = 32;

interface SpendingChartProps {
  months: MonthSpending[];
  currency: string;
}

export function SpendingChart({ months, currency }: SpendingChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const spoken = months.map(
    ({ month, spentCents }) => `${formatDate(month, 'LLLL')} ${formatMoney(spentCents, currency)}`
  );
  const lettering = { fontFamily: fonts.medium, fontSize: 11 };
  return (
    <Card>
      <View className="flex-row items-center">
        <Text variant="strong" className="flex-1">
          {t('banks.spending')}
        </Text>
        <Text variant="caption" tone="muted">
          {currency}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={spoken.join(', ')}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            width={width}
            height={HEIGHT}
            data={{
              labels: months.map(({ month }) => formatDate(month, 'LLL')),
              datasets: [{ data: months.map(({ spentCents }) => spentCents / 100) }],
            }}
            fromZero
            showValuesOnTopOfBars
            showBarTops={false}
            withInnerLines={false}
            withHorizontalLabels={false}
            yAxisLabel=""
            yAxisSuffix=""
            xLabelsOffset={-6}
            style={{ paddingRight: 0 }}
            chartConfig={{
              backgroundGradientFromOpacity: 0,
              backgroundGradientToOpacity: 0,
              fillShadowGradientFrom: colors.accent,
              fillShadowGradientTo: colors.accent,
              fillShadowGradientFromOpacity: 1,
              fillShadowGradientToOpacity: 1,
              // The library centres a bar in its slot only when the bar takes half of it.
              barPercentage: width / months.length / 2 / LIBRARY_BAR_WIDTH,
              barRadius: 6,
              color: () => colors.ink,
              labelColor: () => colors.muted,
              propsForLabels: lettering,
              propsForTopLabels: { ...lettering, dy: -4 },
              formatTopBarValue: (value) => formatNumber(value, { maximumFractionDigits: 0 }),
            }}
          />
        )}
      </View>
    </Card>
  );
}
