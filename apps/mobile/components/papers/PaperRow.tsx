import type { Paper, PaperOffer } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExpiryBadge } from './ExpiryBadge';

import { RoundButton, Row, Text } from '~/components/common';
import type { Selectable } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';
import { amountOf, paperIcons, titleOf } from '~/utils/paperLooks';

type Shown = PaperOffer & Partial<Paper>;

/** A file that is not a paper yet opens as a file. */
export const openPaper = ({ id, fileId }: Shown): void =>
  router.push(id ? `/papers/${id}` : `/files/${fileId}`);

export function PaperRow({
  paper,
  ...selectable
}: { paper: Shown } & Partial<Selectable>): ReactElement {
  const { type, issuedOn } = paper;
  const title = titleOf(paper);
  const amount = amountOf(paper);
  // Beside an amount there is room for the date only; the icon tells the type.
  const details = [
    !(amount && issuedOn) && t(`papers.types.${type}`),
    issuedOn && formatDate(issuedOn),
  ];
  return (
    <Row
      icon={paperIcons[type]}
      title={title}
      subtitle={
        paper.reading && !issuedOn ? t('papers.reading.title') : details.filter(Boolean).join(' · ')
      }
      trailing={
        <View className="items-end gap-0.5">
          {amount ? <Text variant="strong">{amount}</Text> : null}
          {paper.transactionId ? (
            <Text variant="caption" tone="success">
              {t('papers.payment.paid')}
            </Text>
          ) : null}
        </View>
      }
      action={
        selectable.selected !== undefined && (
          <RoundButton
            icon="eye"
            label={t('papers.open', { name: title })}
            onPress={() => openPaper(paper)}
          />
        )
      }
      onPress={() => openPaper(paper)}
      {...selectable}>
      <ExpiryBadge paper={paper} />
    </Row>
  );
}
