import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button, FormScreen } from '~/components/common';
import { ImportReview } from '~/components/vault/ImportReview';
import { VaultGate } from '~/components/vault/VaultGate';
import { useImport } from '~/hooks/vault/useImport';
import { t } from '~/services/i18n';

function DeleteReminder({ file }: { file: string }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="trash"
      title={t('vault.import.deleteTitle')}
      message={t('vault.import.delete', { file })}
    />
  );
}

function ImportSteps(): ReactElement {
  const { step, choose, add, busy, error } = useImport();
  const done = { label: t('common.done'), onPress: () => router.dismissTo('/pass') };
  if (step.name === 'choose')
    return (
      <FormScreen
        title={t('vault.import.title')}
        subtitle={t('vault.import.subtitle')}
        error={error}
        submit={{ label: t('vault.import.choose'), icon: 'upload', onPress: choose, busy }}>
        <Banner icon="shield-lock" tone="success" message={t('vault.import.private')} />
      </FormScreen>
    );
  if (step.name === 'done')
    return (
      <FormScreen title={t('vault.import.done', { count: step.count })} submit={done}>
        <DeleteReminder file={step.file} />
      </FormScreen>
    );
  const count = step.review.fresh.length;
  return (
    <FormScreen
      title={t(count > 0 ? 'vault.import.review' : 'vault.import.nothingNew')}
      subtitle={step.file}
      error={error}
      submit={count > 0 ? { label: t('vault.import.submit', { count }), onPress: add, busy } : done}
      footer={<Button variant="text" label={t('vault.import.another')} onPress={choose} />}>
      <ImportReview {...step.review} />
      {count === 0 && <DeleteReminder file={step.file} />}
    </FormScreen>
  );
}

export default function ImportScreen(): ReactElement {
  return (
    <VaultGate>
      <ImportSteps />
    </VaultGate>
  );
}
