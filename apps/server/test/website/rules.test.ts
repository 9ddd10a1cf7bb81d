import { expect, test } from 'vitest';

import { chooseProgram } from '../../src/features/connectors/website/browser/program';
import { createTrafficGuard } from '../../src/features/connectors/website/browser/trafficGuard';
import { refuses } from '../../src/features/connectors/website/deciding/gates';
import { leadsOf } from '../../src/features/connectors/website/deciding/leads';
import { freeControls } from '../../src/features/connectors/website/deciding/lists';
import { marksIn } from '../../src/features/connectors/website/deciding/marks';
import { saysThereIsNothing } from '../../src/features/connectors/website/deciding/pages';
import { objectionTo } from '../../src/features/connectors/website/deciding/safety';
import { connectService } from '../support/connectors';
import { startTestServer } from '../support/server';

const pageSaying = (text: string): any => ({ text, status: 200, controls: [] });
const list = (text: string) => text.trim().split(/\s*[|\n]\s*/);

function isFollowed(text: string) {
  const control = {
    text,
    label: '',
    hints: '',
    role: 'link',
    href: 'https://shop.example/x',
    zone: 'menu',
    visible: true,
  };
  return leadsOf(freeControls({ controls: [control] } as any, []), () => true).length > 0;
}

test('a control that leads to documents is followed', () => {
  const leads = list(`
    Mes factures | Factures et paiements | Paiements et factures | Conso & factures | Consulter mes factures | Factures payées
    Historique et détails de mes commandes | Mes attestations | Bulletins de paie | Relevés | Voir toutes mes factures | Mon échéancier
    Billing | Bills & payments | Plan and billing | Order history | Your receipts | Pay slips | View all invoices | Past bills | Tax documents | My pay
    Mon coffre | Activity | Organization`);
  expect(leads.filter((text) => !isFollowed(text))).toEqual([]);
});

test('one that changes the account is not, though it mentions an invoice', () => {
  const acts = list(`
    Payer ma facture | Réglez vos factures | Je paie ma facture | Voir et payer mes factures | Paiement de ma facture | Contester une facture
    Passer à la facture électronique | Recevoir mes factures par e-mail | Supprimer mes documents | Lisser mes factures | Annuler ma commande
    Adresse de facturation | Résiliation de mon contrat | Demande de duplicata | Déposer des documents | Fermer mon compte | Je regroupe mes factures
    Pay my bill | View and pay bills | Go paperless with bills | Email me my invoices | Archive all invoices | Switch to annual billing
    Cancel subscription | Delete account | Update billing details | Request a paper bill | Split my bill | Get my bills by post | Freeze my account`);
  expect(acts.filter(isFollowed)).toEqual([]);
});

test('only a clear refusal is one', () => {
  const isRefusal = (text: string) =>
    refuses(pageSaying('Mot de passe incorrect ?'), pageSaying(text));
  const clear = list(`
    Identifiant ou mot de passe incorrect. | Identifiants invalides | Votre mot de passe n’est pas valide. | Mauvais mot de passe
    Invalid credentials | Wrong email or password. | These credentials do not match our records. | We didn’t recognise that username or password`);
  const unclear = list(`
    Mot de passe incorrect ? | Une erreur est survenue. | Code captcha incorrect | Login failed, please try again later. | Check your email
    Votre session a expiré. | Too many attempts | Your login code is invalid | Vérifiez votre adresse e-mail | Please check your details are up to date`);
  expect([clear.filter((text) => !isRefusal(text)), unclear.filter(isRefusal)]).toEqual([[], []]);
});

test.each([
  ['Vous n’avez pas encore de facture.', true],
  ['You haven’t placed any orders yet.', true],
  ['Aucune facture impayée.', false],
])('"%s" says that there is nothing: %s', (text, expected) => {
  expect(saysThereIsNothing(pageSaying(text))).toBe(expected);
});

test.each([
  ['Facture n° 12 du 1er août 2026 : 1 204,50 €', '12', '2026-08-01', '120450'],
  ['Due Apr 15, 2026 | March 3rd, 2026 | INV-2026-03 | $9.00', 'inv-2026-03', '2026-03-03', '900'],
  ['03/25/26 14:05 | 120 Ko | il y a 300 jours', undefined, '2026-03-25', undefined],
])('the marks of "%s"', (text, number, date, amount) => {
  expect(marksIn(list(text))).toEqual({ number, date, amount });
});

test.each([
  ['https://login.shop.co.uk/', undefined],
  ['https://other.co.uk/', 'otherDomain'],
  ['https://shop.co.uk.example.org/', 'otherDomain'],
  ['https://stranger.herokuapp.com/', 'otherDomain'],
  ['http://shop.co.uk/', 'notEncrypted'],
  ['http://127.0.0.1:8000/', 'notEncrypted'],
  ['data:text/html,', 'notEncrypted'],
])('on a hosted server, the objection to a password at %s is %s', (address, obstacle) => {
  const trust = {
    domains: ['shop.co.uk', 'shop.herokuapp.com', '127.0.0.1'],
    plainLoopback: false,
  };
  expect(objectionTo([address], trust)?.obstacle).toBe(obstacle);
});

test.each([
  ['hosted', 'shop.example', 'cdn.example', 443, true],
  ['hosted', 'inside.example', 'inside.example', 443, false],
  ['local', 'shop.example', 'inside.example', 443, false],
  ['local', 'shop.example', 'localhost', 8000, false],
  ['local', 'inside.example', 'inside.example', 443, true],
  ['local', 'localhost', 'files.localhost', 8000, true],
  ['local', 'localhost', 'inside.example', 443, false],
  ['local', 'localhost', 'localhost', 4000, false],
] as const)(
  'on a %s server, a page of %s may reach %s:%d: %s',
  async (mode, site, host, port, may) => {
    const resolve = async (name: string) => [
      name.endsWith('localhost')
        ? '127.0.0.1'
        : name === 'inside.example'
          ? '10.0.0.7'
          : '93.184.216.34',
    ];
    const guard = createTrafficGuard({ mode, port: 4000 }, new URL(`https://${site}`), resolve);
    expect(
      await guard(host, port).then(
        () => true,
        ({ code }) => code
      )
    ).toBe(may || 'forbiddenHost');
  }
);

test('only a trial server run as root goes without the sandbox', () => {
  const on = (mode, asRoot: boolean) =>
    chooseProgram({ mode, browser: process.execPath, dataDir: '' }, asRoot);
  expect([
    on('hosted', false),
    on('local', false),
    on('local', true),
    on('hosted', true),
  ]).toMatchObject([
    { sandboxed: true },
    { sandboxed: true },
    { sandboxed: false },
    expect.stringContaining('another user'),
  ]);
});

test('with no browser, the catalogue and a run say so', async () => {
  const server = await startTestServer({ DOCVAULT_BROWSER: '/no/such/browser' });
  const account = await connectService(server, await server.signIn(), 'demo-energy');
  expect((await server.context.catalogue.find('website')).definition.needs).toBe('browser');
  expect(await account.run()).toMatchObject({ lastError: 'noBrowser', nextRetryAt: null });
});

test('with nothing installed, over 250 services are listed, once each, and no bank is a website', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const { items } = (await user.get('/connectors/defs')).body;
  expect(items.length).toBeGreaterThan(280);
  expect(new Set(items.map(({ name }) => name)).size).toBe(items.length);
  expect(new Set(items.map(({ category }) => category)).size).toBe(9);
  expect(
    items.filter(
      ({ category, method, otherWay }) => otherWay || (category === 'bank' && method === 'website')
    )
  ).toEqual([]);
  expect(items.find(({ category }) => category === 'energy')).toMatchObject({
    name: 'EDF',
    method: 'website',
    domain: 'edf.fr',
  });
  expect((await user.get('/connectors/defs?show=all')).body.items).toContainEqual(
    expect.objectContaining({ name: 'LCL', needs: 'woob' })
  );
});
