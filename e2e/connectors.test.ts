import { DAY } from '@docvault/protocol';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { MASTER_PASSWORD, setUpVault, unlockVault } from './support/vault';
import { RunFailure } from '../apps/server/src/features/connectors/kit/connector';
import {
  addScriptedWithSms,
  papersOf,
  SMS_CHALLENGE,
  SMS_CODE,
} from '../apps/server/test/support/connectors';

async function openForm(phone: Phone, name: string) {
  const { common, papers, connectors } = phone.text;
  await phone.tab(common.areas.papers);
  await phone.press(new RegExp(papers.connectors.title));
  await phone.see(connectors.empty.title);
  await phone.press(connectors.add);
  await phone.see(connectors.catalogue.noneConfirmed);
  await phone.fill(connectors.catalogue.search, name.toLowerCase());
  await phone.gone('Ameli');
  await phone.press(new RegExp(name));
  await setUpVault(phone);
}

async function connect(phone: Phone, password: string) {
  await phone.fill('Login', 'customer');
  await phone.fill('Password', password);
  await phone.press(phone.text.connectors.form.connect);
}

/** All that the page keeps in the browser. */
const storedBy = async ({ context }: Phone) =>
  JSON.stringify(await context.storageState({ indexedDB: true }));

describe.skipIf(!hasBrowser)('connectors', () => {
  test('check 6: a service goes from running to ok, and a second run doubles no invoice', async () => {
    const server = await startApp();
    const phone = await (await openPhone(server)).signIn();
    const { connectors } = phone.text;
    // Holds the run until the screen has been seen to say so.
    const telecom = await server.context.catalogue.find('demo-telecom');
    let runs = 0;
    async function* fetch(run) {
      if (++runs === 1) await phone.see(connectors.states.running);
      yield* telecom.fetch(run);
    }
    server.context.catalogue.add(() => [{ ...telecom, fetch }]);

    await openForm(phone, 'Demo Telecom');
    await phone.see(connectors.form.privacy);
    await phone.see(/with the password “demo”/);
    await phone.press(connectors.form.connect);
    await phone.see(connectors.form.problems.required);
    await phone.expectAccessible();
    await connect(phone, 'demo');
    await phone.see(connectors.states.ok);
    await phone.expectAccessible();

    await phone.press(connectors.runNow);
    await expect.poll(() => runs).toBe(2);
    await server.context.runs.idle();
    await phone.press(new RegExp(connectors.seeDocuments));
    await expect
      .poll(() => phone.page.getByRole('button', { name: /Demo Telecom.*€/s }).count())
      .toBe(6);

    // A browser keeps no key, so after a reload the vault has to be unlocked.
    await server.advance(DAY);
    await phone.page.clock.setFixedTime(server.clock.now());
    await phone.go('/');
    await phone.press(new RegExp(connectors.unlock.title));
    await unlockVault(phone);
    await expect.poll(() => runs).toBe(3);

    await phone.go('/connectors');
    await phone.see('6 documents');
    await phone.press(/Demo Telecom.*6 documents/s);
    await phone.press(new RegExp(connectors.disconnect.action));
    await phone.press(connectors.disconnect.documents.delete);
    await phone.press(phone.text.common.delete);
    await phone.see(connectors.empty.title);
    expect(await papersOf(await server.signIn())).toEqual([]);
  });

  test('check 7: a refused login shows on Home, and is not retried until it is edited', async () => {
    const server = await startApp();
    const phone = await (await openPhone(server)).signIn();
    const { connectors } = phone.text;
    let runCalls = 0;
    phone.page.on('request', (request) => (runCalls += Number(request.url().endsWith('/run'))));
    await openForm(phone, 'Demo Telecom');
    await connect(phone, 'not-the-password');
    await phone.see(connectors.runErrors.loginFailed);

    await server.advance(2 * DAY);
    await phone.page.clock.setFixedTime(server.clock.now());
    await phone.go('/');
    await phone.press(new RegExp(connectors.states.loginFailed));
    await phone.press(connectors.edit);
    await unlockVault(phone);
    await expect
      .poll(() => phone.page.getByLabel('Login', { exact: true }).inputValue())
      .toBe('customer');
    expect(runCalls).toBe(1);
    await phone.fill('Password', 'demo');
    await phone.press(connectors.form.save);
    await phone.see(connectors.states.ok);

    const stored = await storedBy(phone);
    expect(stored).toContain('demo-telecom');
    for (const secret of ['not-the-password', MASTER_PASSWORD])
      expect(stored).not.toContain(secret);
  });

  test('a service that asks for a code gets it from the user, and goes on', async () => {
    const server = await startApp();
    const codesSent = addScriptedWithSms(server);
    const phone = await (await openPhone(server)).signIn();
    const { connectors } = phone.text;
    await openForm(phone, 'Scripted');
    await connect(phone, 'demo');
    await phone.see(SMS_CHALLENGE.message);
    await phone.fill('Code', SMS_CODE);
    await phone.press(connectors.challenge.code.submit);
    await phone.see(connectors.states.ok);
    expect(codesSent).toHaveLength(1);
  });

  test('a bank with a choice in its form goes on once the user has approved in its app', async () => {
    const server = await startApp();
    const { definition } = await server.context.catalogue.find('demo-bank');
    const choices = ['North', 'South'].map((label) => ({ value: label.toLowerCase(), label }));
    const region = { name: 'region', label: 'Region', type: 'choice', required: true, choices };
    const runs = [];
    async function* fetch({ credentials, answers }) {
      runs.push({ region: credentials.region, answers });
      if (!answers) throw new RunFailure('needsUser', { kind: 'approval', fields: [] });
    }
    const fields = [region, ...definition.fields];
    server.context.catalogue.add(() => [{ definition: { ...definition, fields }, fetch }]);
    const phone = await (await openPhone(server)).signIn();
    const { connectors } = phone.text;
    await openForm(phone, 'Demo Bank');
    await phone.press('South');
    await connect(phone, 'demo');
    await phone.see(connectors.challenge.approval.message);
    await phone.press(connectors.challenge.approval.submit);
    await phone.see(connectors.states.ok);
    expect(runs).toEqual([{ region: 'south' }, { region: 'south', answers: {} }]);
  });

  test("a service's help opens in another tab, and leaves the form as it was", async () => {
    const phone = await (await openPhone(await startApp())).signIn();
    await openForm(phone, 'OVHcloud');
    await phone.page.evaluate('window.open = (url) => { window.opened = url }');
    await phone.press(phone.text.connectors.form.getKey);

    await expect.poll(() => phone.page.evaluate('window.opened')).toContain('createToken');
    await phone.see('Application key');
  });
});
