import type { Fault, Unreadable } from '@docvault/core/importing';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Row, Text } from '~/components/common';
import type { Review } from '~/hooks/vault/useImport';
import { t } from '~/services/i18n';

const LISTED_PER_FAULT = 20;

function FaultBanner({ fault, entries }: { fault: Fault; entries: Unreadable[] }): ReactElement {
  const lines = entries
    .slice(0, LISTED_PER_FAULT)
    .map(
      ({ position, name }) =>
        t('vault.import.position', { position }) + (name ? ` · ${name.slice(0, 60)}` : '')
    );
  if (entries.length > lines.length)
    lines.push(t('vault.import.more', { count: entries.length - lines.length }));
  return (
    <Banner tone="warning" title={t(`vault.import.faults.${fault}`)} message={lines.join('\n')} />
  );
}

export function ImportReview({ fresh, known, unreadable }: Review): ReactElement {
  const faults = [...new Set(unreadable.map(({ fault }) => fault))];
  return (
    <>
      <View className="gap-2">
        <Row
          icon="plus"
          tone="success"
          title={t('vault.import.fresh')}
          trailing={String(fresh.length)}
        />
        <Row
          icon="check"
          tone="neutral"
          title={t('vault.import.known')}
          subtitle={t('vault.import.knownHint')}
          trailing={String(known.length)}
        />
        <Row
          icon="alert"
          tone={faults.length > 0 ? 'warning' : 'neutral'}
          title={t('vault.import.unreadable')}
          trailing={String(unreadable.length)}
        />
      </View>
      {faults.map((fault) => (
        <FaultBanner
          key={fault}
          fault={fault}
          entries={unreadable.filter((entry) => entry.fault === fault)}
        />
      ))}
      <Text variant="small" tone="muted">
        {t('vault.import.extras')}
      </Text>
    </>
  );
}
