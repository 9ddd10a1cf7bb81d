import {
  connectorsApi,
  Failure,
  hasCode,
  type ConnectorAccount,
  type FieldValues,
  type RunRequest,
  type SealedCredentials,
} from '@docvault/protocol';

import { createConnectorAccounts } from './lists';
import { createSchedule, type Schedule } from './schedule';
import type { Resource } from '../api/resource';
import type { Account } from '../session/account';
import type { Credentials, Vault } from '../vault/contract/types';

type Target = Pick<ConnectorAccount, 'id' | 'slug'>;

/** How the user replies to whatever stopped the last run. */
export type Sequel = Pick<RunRequest, 'answers' | 'trustDomain' | 'takeOver'>;

export interface Connectors extends Schedule {
  accounts: Resource<ConnectorAccount[]>;
  /**
   * Seals and stores the credentials, then starts a first run. Keep the `id` (`platform.randomId`)
   * across attempts, so that a lost reply connects nothing twice.
   */
  connect(target: Target, fields: FieldValues): Promise<void>;
  /** Also connects a disconnected account again. */
  editCredentials(target: Target, fields: FieldValues): Promise<void>;
  /** An empty label gives the account its service's name again. */
  rename(id: string, label: string): Promise<void>;
  /** It resolves once the run has started. */
  run(id: string, sequel?: Sequel): Promise<void>;
  disconnect(id: string, options: { deleteDocuments: boolean }): Promise<void>;
  /** What was typed for an account. Rejects with `vaultLocked` unless the vault can fetch. */
  fieldsOf(connected: ConnectorAccount): Promise<FieldValues>;
}

export function createConnectors(account: Account, vault: Vault): Connectors {
  const { api } = account;
  const accounts = account.feature(createConnectorAccounts);
  /** Accounts whose first run the user is about to start, and the schedule must not. */
  const beingSaved = new Set<string>();

  async function revokeDisconnected(): Promise<void> {
    const times = (accounts.state.getState().value ?? [])
      .filter(({ state, disconnectedAt }) => disconnectedAt ?? state === 'disconnected')
      .map(({ id, disconnectedAt }) => [id, disconnectedAt ? Date.parse(disconnectedAt) : 0]);
    await vault.ready;
    if (times.length > 0) await vault.revokeCredentials(Object.fromEntries(times));
  }
  // If this fails it is tried again, and awaited, before any credentials are opened.
  accounts.state.subscribe(() => revokeDisconnected().catch(() => undefined));

  async function open(connected: ConnectorAccount): Promise<Credentials & { nonce: string }> {
    const { id, slug, encryptedCredentials, nonce } = connected;
    await revokeDisconnected();
    if (!encryptedCredentials || !nonce) throw new Failure('credentialsRevoked');
    return { ...(await vault.openCredentials({ id, slug, encryptedCredentials, nonce })), nonce };
  }

  function show(changed: ConnectorAccount): void {
    accounts.state.setState(({ value = [] }) => ({
      value: value.some(({ id }) => id === changed.id)
        ? value.map((each) => (each.id === changed.id ? changed : each))
        : [...value, changed],
    }));
  }

  async function start(
    connected: ConnectorAccount,
    trigger: 'manual' | 'auto',
    sequel?: Sequel
  ): Promise<void> {
    const { fields, stateKey, nonce } = await open(connected);
    const body = { trigger, nonce, credentials: fields, stateKey, ...sequel };
    try {
      show(await api.call(connectorsApi.run, { params: { id: connected.id }, body }));
    } catch (error) {
      if (!hasCode(error, 'alreadyRunning')) throw error;
    } finally {
      // After a lost reply the list says whether the run began. The call is never sent again.
      await accounts.refresh();
    }
  }

  async function saveAndRun(
    target: Target,
    fields: FieldValues,
    save: (sealed: SealedCredentials) => Promise<ConnectorAccount>
  ): Promise<void> {
    beingSaved.add(target.id);
    try {
      await revokeDisconnected();
      const saved = await save(await vault.sealCredentials(target, fields));
      show(saved);
      // The account is saved, so the form is done. The schedule takes up one that is still idle.
      await start(saved, 'manual').catch(() => undefined);
    } catch (error) {
      if (!hasCode(error, 'stale')) throw error;
      await vault.sync();
      throw new Failure('vaultNeedsAttention');
    } finally {
      beingSaved.delete(target.id);
    }
  }

  const replace = (id: string, body: SealedCredentials): Promise<ConnectorAccount> =>
    api.call(connectorsApi.editCredentials, { params: { id }, body });

  return {
    ...createSchedule(account, vault, accounts, async (due) => {
      if (!beingSaved.has(due.id)) await start(due, 'auto');
    }),
    accounts,
    connect: ({ id, slug }, fields) =>
      saveAndRun({ id, slug }, fields, async (sealed) => {
        const saved = await api.call(connectorsApi.connect, { body: { id, slug, ...sealed } });
        // An earlier attempt got through, with what was typed then.
        return saved.nonce === sealed.nonce ? saved : replace(id, sealed);
      }),
    editCredentials: (target, fields) =>
      saveAndRun(target, fields, (sealed) => replace(target.id, sealed)),
    async run(id, sequel) {
      await accounts.refresh();
      const { value, error } = accounts.state.getState();
      const connected = value?.find((each) => each.id === id);
      if (error || !connected) throw error ?? new Failure('notFound');
      // The server would refuse too, but only after it had been sent the credentials.
      if (connected.state === 'loginFailed') throw new Failure('loginFailed');
      if (connected.state !== 'running') await start(connected, 'manual', sequel);
    },
    async rename(id, label) {
      show(await api.call(connectorsApi.rename, { params: { id }, body: { label } }));
    },
    async disconnect(id, body) {
      show(await api.call(connectorsApi.disconnect, { params: { id }, body }));
      await revokeDisconnected();
      await accounts.refresh();
    },
    fieldsOf: async (connected) => (await open(connected)).fields,
  };
}
