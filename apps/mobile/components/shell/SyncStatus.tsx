import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Badge, Banner, EmptyState, Sheet, type IconName } from '~/components/common';
import { UploadsPanel } from '~/components/drive/UploadsPanel';
import { areaIcons } from '~/constants/areas';
import type { Tone } from '~/constants/theme';
import { useSyncStatus, type Status } from '~/hooks/shell/useSyncStatus';
import { t } from '~/services/i18n';

const outages = {
  noNetwork: { tone: 'neutral', icon: 'cloud-offline' },
  serverFailing: { tone: 'warning', icon: 'server' },
} as const;
const otherWork = [
  ['notes', areaIcons.notes],
  ['logins', areaIcons.pass],
  ['papers', areaIcons.papers],
] as const;

function badgeOf(status: Status): { label: string; tone: Tone; icon: IconName } {
  const { link, failed, unsent, paused } = status;
  const count = Object.values(unsent).reduce((total, each) => total + each);
  const waiting = count > 0 ? t('sync.waiting', { count }) : undefined;
  if (failed > 0)
    return { label: t('sync.failed', { count: failed }), tone: 'error', icon: 'alert' };
  if (link === 'serverFailing')
    return { ...outages[link], label: [t('sync.noServer'), count].filter(Boolean).join(' · ') };
  if (link === 'noNetwork')
    return { ...outages[link], label: waiting ?? t('sync.noNetwork.title') };
  if (paused) return { label: waiting ?? t('sync.paused'), tone: 'warning', icon: 'pause' };
  if (waiting || link === 'starting')
    return { label: waiting ?? t('sync.starting'), tone: 'accent', icon: 'sync' };
  return { label: t('sync.upToDate'), tone: 'success', icon: 'check' };
}

/** The header's badge, which opens the list of what is waiting or has failed. */
export function SyncStatus(): ReactElement {
  const [open, setOpen] = useState(false);
  const status = useSyncStatus();
  const { link, unsent, vaultPaused } = status;
  const badge = badgeOf(status);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('sync.label', { status: badge.label })}
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center px-1 active:opacity-60">
        <Badge {...badge} />
      </Pressable>
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('sync.title')}>
        {(link === 'noNetwork' || link === 'serverFailing') && (
          <Banner
            {...outages[link]}
            title={t(`sync.${link}.title`)}
            message={t(`sync.${link}.message`)}
          />
        )}
        {vaultPaused && <Banner tone="warning" message={t('vault.errors.vaultNeedsAttention')} />}
        {otherWork
          .filter(([kind]) => unsent[kind] > 0)
          .map(([kind, icon]) => (
            <Banner key={kind} icon={icon} message={t(`sync.${kind}`, { count: unsent[kind] })} />
          ))}
        <UploadsPanel />
        {badge.tone === 'success' && (
          <EmptyState
            icon="check"
            tone="success"
            title={t('sync.doneTitle')}
            message={t('sync.doneMessage')}
          />
        )}
      </Sheet>
    </>
  );
}
