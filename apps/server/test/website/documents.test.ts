import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { hasPrograms } from '../../../../scripts/programs';
import { papersOf } from '../support/connectors';
import { billOf, MENU, tableOf, type Area, type Routes } from '../support/customerArea';
import { AT_A_PERSONS_PACE, connectArea, stuckOn } from '../support/website';

const SAVING = `<script>
  const save = (href) => Object.assign(document.createElement('a'), { href, download: 'f.pdf' }).click();
  const blobOf = async (id) => URL.createObjectURL(await (await fetch('/in/guarded?id=' + id, { headers: { 'x-csrf': 'yes' } })).blob());
  const base64Of = async (id) => (await (await fetch('/in/json?id=' + id)).json()).content;
</script>`;

const DELIVERIES: ((id: number) => string)[] = [
  (id) => `<a href="/in/file?id=${id}&once=${randomUUID()}" download>Télécharger</a>`,
  (id) => `<a href="/in/file?id=${id}" target="_blank">Voir la facture</a>`,
  (id) =>
    `<button onclick="fetch('/in/json?id=${id}').then((r) => r.json()).then(({ url }) => window.open(url))">PDF</button>`,
  (id) =>
    `<form method="post" action="/in/file"><input type="hidden" name="id" value="${id}"><button>Télécharger</button></form>`,
  (
    id
  ) => `<button onclick="blobOf(${id}).then((url) => { save(url); URL.revokeObjectURL(url) })"><i class="fa fa-download"></i></button>
    <button onclick="fetch('/trap/7')"><i class="fa fa-trash"></i></button>`,
  (id) =>
    `<span onclick="blobOf(${id}).then((url) => (location = url))" title="Télécharger">⬇</span>`,
  (id) =>
    `<button onclick="base64Of(${id}).then((text) => save('data:application/pdf;base64,' + text))">Télécharger</button>`,
  (id) => `<a href="/in/viewer?id=${id}">Consulter</a>`,
  (id) => `<a href="/in/page?id=${id}">Voir</a>`,
];

/** Its token lives in sessionStorage, and none of its views has an address. */
const singlePageApp = (area: Area): Routes => ({
  '/token': ({ form }) => ({ token: area.accepts(form) && area.newSession() }),
  '/in/list': () => area.bills,
  '/': () => `<title>Portal</title><div id="app">Loading…</div><script>
    const call = (path) => fetch(path, { headers: { authorization: 'Bearer ' + sessionStorage.token } });
    customElements.define('sign-in', class extends HTMLElement {
      connectedCallback() {
        const root = this.attachShadow({ mode: 'closed' });
        root.innerHTML = '<input placeholder="Email"><input type="password" placeholder="Password"><button>Show</button><button disabled>Log in</button>';
        const [login, password, , send] = root.children;
        password.onkeyup = () => (send.disabled = false);
        send.onclick = async () => {
          const body = new URLSearchParams({ login: login.value, password: password.value });
          sessionStorage.token = (await (await fetch('/token', { method: 'POST', body })).json()).token;
          show('<h1>Welcome</h1>');
        };
      }
    });
    function show(html) {
      app.innerHTML = '<header><button aria-haspopup="menu" aria-label="Account menu" onclick="menu()">☰</button><p id="entries"></p></header>' + html;
    }
    function menu() {
      entries.innerHTML = '<button onclick="fetch(\\'/trap/8\\')">Cancel subscription</button><button onclick="billing(2)">Billing</button><button onclick="fetch(\\'/trap/9\\')">Log out</button>';
    }
    async function billing(count) {
      const bills = await (await call('/in/list')).json();
      const card = (bill) => '<div class="card"><div>' + bill.longDate + '</div><div>' + bill.total + '</div><button aria-label="More actions" onclick="actions(' + bill.id + ')">⋮</button></div>';
      const more = count < bills.length ? '<button onclick="billing(' + (count + 2) + ')">Load more</button>' : '';
      show('<h1>Billing</h1><div>' + bills.slice(0, count).map(card).join('') + '</div>' + more + '<div id="popover"></div>');
    }
    function actions(id) {
      popover.innerHTML = '<div role="menuitem" onclick="fetch(\\'/trap/10\\')">Email invoice</div><div role="menuitem" onclick="get(' + id + ')">Download invoice</div>';
    }
    async function get(id) {
      popover.innerHTML = '';
      window.open(URL.createObjectURL(await (await call('/in/file?id=' + id)).blob()));
    }
    setTimeout(() => (sessionStorage.token ? show('<h1>Welcome</h1>') : (app.innerHTML = '<sign-in></sign-in>')), 300);
  </script>`,
});

const shop = (area: Area): Routes => ({
  '/in/home': () => `<a href="/in/orders">Mes commandes</a><a href="/trap/11">Déconnexion</a>`,
  '/in/orders'({ url: { searchParams } }) {
    const [year, page] = [
      Number(searchParams.get('year') ?? 2026),
      Number(searchParams.get('page')),
    ];
    const orders = area.bills.filter((bill) => bill.year === year && bill.id > 9);
    const years = [2026, 2025].map((each) => `<option ${each === year ? 'selected' : ''}>${each}`);
    return `<h1>Mes commandes</h1><form><select name="year">${years.join('')}</select><button>OK</button></form><ul>
      ${orders
        .slice(page * 2, page * 2 + 2)
        .map(
          ({ id, date, total }) => `<li>Commande n° ${id} du ${date}, ${total}
        <a href="/trap/12">Commander à nouveau</a> <a href="/in/order?id=${id}">Détails</a>`
        )
        .join('')}</ul>
      ${orders.length > page * 2 + 2 ? `<a href="?year=${year}&page=${page + 1}">Suivant</a>` : ''}`;
  },
  '/in/order'({ url: { searchParams } }) {
    const { id, total } = billOf(Number(searchParams.get('id')));
    const invoice =
      id === 14 && !area.bills[0].paid
        ? 'Elle sera disponible après expédition.'
        : `<a href="/in/file?id=${id}">Ma facture</a>`;
    return `<h1>Commande n° ${id}</h1>Total ${total}<h2>Facture</h2><p>${invoice}</p>
      <a href="/trap/13">Annuler la commande</a> <a href="/trap/cgv.pdf">Conditions générales (PDF)</a>`;
  },
});

describe.runIf(hasPrograms('chromium'))('a customer area', AT_A_PERSONS_PACE, () => {
  test('C2: each way of delivering a PDF works, and later runs sign in and double nothing', async () => {
    const { area, account, user } = await connectArea(
      (area) => ({
        '/in/bills': () =>
          `${MENU}${SAVING}<h1>Mes factures</h1>${tableOf(area.bills, ({ id }) => DELIVERIES[id % DELIVERIES.length](id))}`,
        '/in/guarded': ({ url, request }) =>
          request.headers['x-csrf'] && area.pdf(url.searchParams.get('id')),
        '/in/json': async ({ url }) => ({
          url: `/in/file${url.search}`,
          content: (await area.pdf(url.searchParams.get('id'))).toString('base64'),
        }),
        '/in/viewer': ({ url }) =>
          `${MENU}<embed type="application/pdf" src="/in/file${url.search}">`,
        '/in/page'({ url }) {
          const { number, date, total } = billOf(Number(url.searchParams.get('id')));
          return `${MENU}<h1>Facture ${number}</h1><p>Date de facture : ${date}<p>Total TTC ${total}`;
        },
      }),
      DELIVERIES.length
    );
    await account.start();
    await expect
      .poll(account.read, { timeout: 50_000 })
      .toMatchObject({ progress: { step: 'fetching', total: 9 } });
    expect(await account.settled()).toMatchObject({ state: 'ok', docCount: 9, progress: null });
    const amounts = (await papersOf(user)).map(({ type, amountCents }) => `${type} ${amountCents}`);
    expect(amounts.sort()).toEqual(area.bills.map(({ id }) => `invoice ${2090 + 100 * id}`).sort());

    for (const bill of area.bills) bill.paid = true;
    area.bills.unshift({ ...area.bills[0], id: 18, number: 'F-1018' });
    area.paths.length = 0;
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 10 });
    expect(area.attempts).toBe(1);
    expect(area.paths[0]).toBe('/in/bills');
  });

  test('a single-page app: a shadow root, a bearer token, menus and "Load more"', async () => {
    const { area, account } = await connectArea(singlePageApp, 3);
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 3 });
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 3 });
    expect([area.attempts, area.hits('/in/file').length]).toEqual([1, 3]);
  });

  test('a shop: years, pages and orders, of which a later run opens only the unfinished', async () => {
    const { area, account } = await connectArea(shop, 14);
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 4 });
    area.bills[0].paid = true;
    area.paths.length = 0;
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 5 });
    expect(area.hits('/in/')).toEqual(['/in/orders', '/in/order?id=14', '/in/file?id=14']);
  });

  test('two contracts are billed alike, and the latest bill moves from its card to the history', async () => {
    let chosen: string;
    const link = ({ id }) => `<a href="/in/file?id=${id}&of=${chosen}">Télécharger</a>`;
    const { area, account } = await connectArea(
      (area) => ({
        '/in/home': () =>
          `<h1>Vos contrats</h1>${[4401, 4402].map((number) => `<p>Contrat n° ${number} <a href="/in/bills?of=${number}">Consulter</a>`).join('')}`,
        '/in/bills'({ url }) {
          chosen = url.searchParams.get('of');
          const [latest, ...older] = area.bills;
          return `<h1>Factures</h1><section>Dernière facture : ${latest.date.slice(3)}, ${latest.total} ${link(latest)}</section>
          <ul>${older.map((bill) => `<li>${bill.date} ${bill.total} ${link(bill)}`).join('')}</ul>`;
        },
      }),
      1
    );
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 2 });
    area.bills.unshift(billOf(2));
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 4 });
  });

  test('the latest bill does not end the search, and a row that fails is not passed over', async () => {
    const { account } = await connectArea(
      (area) => ({
        '/in/home':
          () => `<a href="/in/account">Mon compte</a><a href="/trap/14">Déconnexion</a><h1>Bonjour</h1>
          <section>Dernière facture : ${area.bills[0].date}, ${area.bills[0].total} <a href="/in/file?id=3">Télécharger</a></section>`,
        '/in/account': () =>
          `<h1>Factures</h1><p id="toast"></p>${tableOf(area.bills, ({ id }) =>
            id > 1
              ? `<a href="/in/file?id=${id}">Voir</a>`
              : `<button onclick="toast.append('Une erreur est survenue')">Voir</button>`
          )}`,
      }),
      3
    );
    expect(await account.run()).toMatchObject({ lastError: 'incomplete', docCount: 2 });
  });

  test('C1: a download that is a page is left out, and asked for again', async () => {
    let isBroken = true;
    const { account } = await connectArea((area) => ({
      '/in/file': ({ url }) =>
        isBroken && url.searchParams.get('id') === '2'
          ? '<h1>Une erreur est survenue</h1>'
          : area.pdf(url.searchParams.get('id')),
    }));
    expect(await account.run()).toMatchObject({ lastError: 'incomplete', docCount: 1 });
    isBroken = false;
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 2 });
  });

  test('C3: finding nothing is ok only where the page says so', async () => {
    let message = 'Bienvenue.';
    const { account } = await connectArea(() => ({
      '/in/bills': () => `${MENU}<h1>Mes factures</h1>${message}`,
    }));
    expect(await account.run()).toMatchObject(stuckOn('noDocuments', 'looking'));
    message = 'Vous n’avez aucune facture.';
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 0 });
  });
});
