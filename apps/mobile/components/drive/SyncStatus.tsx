import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { BackupSummary } from './BackupSummary';
import { UploadRow } from './UploadRow';

import { Badge, Banner, EmptyState, Sheet, Text, type IconName } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { useOnline } from '~/hooks/common/useOnline';
import { useBackupState, useListing, useUploads } from '~/hooks/drive/useDrive';
import { useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';

const SHOWN = 30;

interface Status {
  failed: number;
  waiting: number;
  offline: boolean;
  paused: boolean;
  known: boolean;
}

function badgeOf({ failed, waiting, offline, paused, known }: Status): {
  label: string;
  tone: Tone;
  icon: IconName;
} {
  if (failed > 0)
    return { label: t('drive.sync.failed', { count: failed }), tone: 'error', icon: 'alert' };
  const label = waiting > 0 ? t('drive.sync.waiting', { count: waiting }) : undefined;
  if (offline)
    return { label: label ?? t('drive.sync.offline'), tone: 'neutral', icon: 'cloud-offline' };
  if (paused) return { label: label ?? t('drive.sync.paused'), tone: 'warning', icon: 'pause' };
  if (label || !known)
    return { label: label ?? t('drive.sync.starting'), tone: 'accent', icon: 'sync' };
  return { label: t('drive.sync.upToDate'), tone: 'success', icon: 'check' };
}

/** The header's badge, which opens the list of what is waiting or has failed. */
export function SyncStatus(): ReactElement {
  const [open, setOpen] = useState(false);
  const { picked, backedUp } = useUploads();
  const backup = useBackupState();
  const online = useOnline();
  const unsentLogins = useVaultState(({ unsent }) => unsent);
  const vaultPaused = useVaultState(({ problem }) => problem !== undefined);
  const { known, error } = useListing();
  const offline = Boolean(error) || !online;

  const uploads = [...picked, ...backedUp];
  const failed = uploads.filter(({ state }) => state === 'failed');
  const listed = [...failed, ...uploads.filter(({ state }) => state !== 'failed')];
  const waiting = picked.filter(({ state }) => state !== 'failed').length + (backup?.waiting ?? 0);
  const paused = backup?.pause !== undefined;
  const badge = badgeOf({
    failed: failed.length,
    waiting: waiting + unsentLogins,
    offline,
    paused: paused || vaultPaused,
    known,
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('drive.sync.label', { status: badge.label })}
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center px-1 active:opacity-60">
        <Badge {...badge} />
      </Pressable>
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('drive.sync.title')}>
        {offline && (
          <Banner
            tone="neutral"
            icon="cloud-offline"
            title={t('drive.sync.offline')}
            message={t('drive.sync.offlineMessage')}
          />
        )}
        {vaultPaused && <Banner tone="warning" message={t('vault.errors.vaultNeedsAttention')} />}
        {unsentLogins > 0 && (
          <Banner icon="key" message={t('vault.list.unsent', { count: unsentLogins })} />
        )}
        {backup && (paused || backup.waiting > 0) && <BackupSummary state={backup} />}
        {listed.slice(0, SHOWN).map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        {listed.length > SHOWN && (
          <Text variant="small" tone="muted" className="text-center">
            {t('drive.sync.more', { count: listed.length - SHOWN })}
          </Text>
        )}
        {badge.tone === 'success' && (
          <EmptyState
            icon="check"
            tone="success"
            title={t('drive.sync.doneTitle')}
            message={t('drive.sync.doneMessage')}
          />
        )}
      </Sheet>
    </>
  );
}
