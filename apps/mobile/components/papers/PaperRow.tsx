import type { Paper } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ExpiryBadge } from './ExpiryBadge';

import { Row } from '~/components/common';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';
import { amountOf, paperIcons, titleOf } from '~/utils/paperLooks';

export function PaperRow({ paper }: { paper: Paper }): ReactElement {
  const { id, type, issuedOn } = paper;
  const amount = amountOf(paper);
  // Beside an amount there is room for the date only; the icon tells the type.
  const details = [
    !(amount && issuedOn) && t(`papers.types.${type}`),
    issuedOn && formatDate(issuedOn),
  ];
  return (
    <Row
      icon={paperIcons[type]}
      title={titleOf(paper)}
      subtitle={
        paper.reading && !issuedOn ? t('papers.reading.title') : details.filter(Boolean).join(' · ')
      }
      trailing={amount}
      onPress={() => router.push(`/papers/${id}`)}>
      <ExpiryBadge paper={paper} />
    </Row>
  );
}
