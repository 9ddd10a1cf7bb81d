import { expect } from 'vitest';

import { startTestServer, type TestServer } from '../../../../apps/server/test/support/server';
import { createDevice } from '../support/device';
import { jsonAnswer, startProxy } from '../support/proxy';
import { login, MASTER_PASSWORD, setUpVault, unlockVault, vaultOf } from '../support/vault';

export const NEW_PASSWORD = 'another long password';

export type Phone = Awaited<ReturnType<typeof signedInPhone>>;

/** A signed-in device behind a proxy of its own. */
export async function signedInPhone(server: TestServer, email?: string) {
  const proxy = await startProxy(server.url);
  const device = await createDevice().signIn(proxy.url, email);
  const phone = {
    proxy,
    device,
    get vault() {
      return vaultOf(device);
    },
    get state() {
      return phone.vault.state.getState();
    },
    /** Each item as "name: password". */
    get shown() {
      return phone.state.entries.map(({ login }) => `${login.name}: ${login.password}`);
    },
    entry(name: string) {
      const entry = phone.state.entries.find(({ login }) => login.name === name);
      expect(entry, name).toBeDefined();
      return entry!;
    },
    /** Adds or edits the item of that name, and tries to sync. */
    async put(name: string, password?: string) {
      const entry = phone.state.entries.find(({ login }) => login.name === name);
      const id = await phone.vault.save(login(name, password), entry);
      await phone.vault.sync();
      return id;
    },
    async remove(name: string) {
      await phone.vault.remove(phone.entry(name).id);
      await phone.vault.sync();
    },
    async setOnline(online: boolean) {
      device.setNetwork({ online });
      await phone.vault.sync();
    },
    async relaunch(password = MASTER_PASSWORD) {
      await device.relaunch();
      await unlockVault(device, password);
    },
    /** Changes the real answers to these GET requests on their way to the device. */
    async lie(changes: Record<string, (reply: any) => unknown>) {
      await phone.vault.sync();
      proxy.handle = async ({ method, path, forward }) => {
        const answer = await forward();
        if (method !== 'GET' || !changes[path]) return answer;
        const reply = JSON.parse(String(answer.body));
        return jsonAnswer(changes[path](reply) ?? reply);
      };
    },
    /** The next write reaches the server, and the device hears nothing more until `proxy.behave`. */
    async loseNextReply() {
      await phone.vault.sync();
      proxy.handle = async ({ method, path, forward }) => {
        if (method === 'GET' || !path.startsWith('/vault')) return forward();
        proxy.handle = () => 'drop';
        await forward();
        return 'drop';
      };
    },
  };
  return phone;
}

/** Takes the owner's vault rows as a backup would, and gives the function that puts them back. */
export async function backUp({ context: { db } }: TestServer) {
  const tables = ['vaults', 'vaultItems', 'connectorAccounts'] as const;
  const rows = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
  return () =>
    db.transaction().execute(async (transaction) => {
      for (const [position, table] of tables.entries()) {
        await transaction.deleteFrom(table).execute();
        if (rows[position].length)
          await transaction.insertInto(table).values(rows[position]).execute();
      }
    });
}

/** Two unlocked phones in sync, whose vault holds the named items. */
export async function twoPhones(...names: string[]) {
  const server = await startTestServer();
  const owner = await server.signIn();
  const a = await signedInPhone(server);
  await setUpVault(a.device);
  for (const name of names) await a.vault.save(login(name));
  await a.vault.sync();
  const b = await signedInPhone(server);
  await unlockVault(b.device);
  return { server, owner, a, b };
}

export async function connect(
  phone: Phone,
  owner: { post: (...args: any[]) => Promise<any> },
  password = 'demo'
) {
  const place = { id: crypto.randomUUID(), slug: 'demo-telecom' };
  const sealed = await phone.vault.sealCredentials(place, { login: 'me', password });
  expect((await owner.post('/connectors/accounts', { ...place, ...sealed })).status).toBe(201);
  return { ...place, ...sealed };
}

export function flipped(base64: string) {
  const bytes = Buffer.from(base64, 'base64url');
  bytes[3] ^= 1;
  return bytes.toString('base64url');
}
