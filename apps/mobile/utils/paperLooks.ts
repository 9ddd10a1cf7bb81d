import type { Chosen } from '@docvault/core/selections';
import { PaperType, type Paper, type PaperOffer } from '@docvault/protocol';
import { formatISO } from 'date-fns/formatISO';

import { formatMoney } from './format';

import type { IconName } from '~/components/common/Icon';
import { t } from '~/services/i18n';

export const paperIcons: Record<PaperType, IconName> = {
  identity: 'id-badge',
  invoice: 'log',
  tax: 'law',
  payslip: 'briefcase',
  insurance: 'shield-check',
  other: 'file',
};

export const typeOptions = (): { value: PaperType; label: string }[] =>
  PaperType.options.map((value) => ({ value, label: t(`papers.types.${value}`) }));

export const titleOf = ({ title, issuer, fileName }: PaperOffer & Partial<Paper>): string =>
  title ?? issuer ?? fileName.replace(/(.)\.\w{2,4}$/, '$1');

export const amountOf = ({ amountCents, currency }: PaperOffer): string | undefined =>
  amountCents === null ? undefined : formatMoney(amountCents, currency);

export const fileOf = ({ fileId, fileName }: PaperOffer): Chosen => ({
  type: 'file',
  id: fileId,
  name: fileName,
});

export const today = (): string => formatISO(new Date(), { representation: 'date' });
