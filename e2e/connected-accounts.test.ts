import { expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { setUpVault } from './support/vault';
import { RunFailure } from '../apps/server/src/features/connectors/kit/connector';
import { addScripted, listed } from '../apps/server/test/support/connectors';

const link = { url: 'https://login.example/link', code: 'YZMYLD4K' };

test.skipIf(!hasBrowser)(
  'an account is approved, named and connected again, and what it found is told truly',
  async () => {
    const server = await startApp();
    let runs = 0;
    addScripted(server, async function* () {
      if (++runs === 1) throw new RunFailure('needsUser', { kind: 'approval', link, fields: [] });
      yield listed('a');
      yield { kind: 'billNotice', sender: 'noreply@mail.edf.fr' };
      const figures = { balanceCents: 12_300, currency: 'EUR', transactions: [] };
      yield { kind: 'bankAccount', reference: `id-${runs}`, label: 'Compte courant', ...figures };
    });
    const phone = await (await openPhone(server)).signIn();
    const { common, connectors, banks } = phone.text;
    async function submitCredentials(button: string) {
      await phone.fill('Login', 'customer');
      await phone.fill('Password', 'demo');
      await phone.press(button);
    }

    await phone.go('/connectors/connect/scripted');
    await setUpVault(phone);
    await submitCredentials(connectors.form.connect);
    await phone.see(link.code);
    await phone.press(connectors.challenge.approval.submit);
    await phone.see(connectors.states.ok);

    await phone.press(new RegExp(connectors.rename.action));
    await phone.fill(connectors.rename.label, 'Holiday home');
    await phone.press(common.save);
    await phone.see('Scripted · customer');
    await phone.press(new RegExp(connectors.disconnect.action));
    await phone.page.getByText(connectors.disconnect.documents.keep).click();
    await phone.press(/Holiday home.*Disconnected/);
    await phone.press(connectors.reconnect);
    await submitCredentials(connectors.form.save);
    await phone.see(connectors.states.ok);
    expect(
      await server.context.db.selectFrom('connectorAccounts').select('id').execute()
    ).toHaveLength(1);

    await phone.go('/banks');
    await phone.see(banks.closed);
    await phone.see('1 account');
    await phone.gone('246');

    await phone.go('/papers');
    await phone.see('Connect EDF');
    await phone.press('Stop suggesting EDF');
    await phone.gone(/^Connect EDF$/);
  }
);
