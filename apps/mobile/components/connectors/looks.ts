import type { ConnectorAccount, ConnectorCategory, ConnectorState } from '@docvault/protocol';

import type { IconName } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { t } from '~/services/i18n';

const categoryIcons: Record<ConnectorCategory, IconName> = {
  mailbox: 'mail',
  public: 'law',
  telecom: 'broadcast',
  energy: 'zap',
  transport: 'milestone',
  insurance: 'shield',
  bank: 'credit-card',
  media: 'play',
  retail: 'package',
};

export const iconOf = (category: ConnectorCategory | null): IconName =>
  category ? categoryIcons[category] : 'plug';

interface StateLook {
  label: string;
  tone: Tone;
  icon: IconName;
}

const stateLooks: Record<ConnectorState | 'needsUser', Omit<StateLook, 'label'>> = {
  idle: { tone: 'neutral', icon: 'clock' },
  running: { tone: 'accent', icon: 'sync' },
  ok: { tone: 'success', icon: 'check' },
  needsUser: { tone: 'warning', icon: 'person' },
  loginFailed: { tone: 'error', icon: 'key' },
  error: { tone: 'error', icon: 'alert' },
  disconnected: { tone: 'neutral', icon: 'circle-slash' },
};

export function stateLook({ state, lastError }: ConnectorAccount): StateLook {
  const shown = lastError === 'needsUser' ? lastError : state;
  return { ...stateLooks[shown], label: t(`connectors.states.${shown}`) };
}
