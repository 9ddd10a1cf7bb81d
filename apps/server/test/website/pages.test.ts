import { chromium, type Browser, type Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { findProgram, hasPrograms } from '../../../../scripts/programs';
import { agentScript, readFrames } from '../../src/features/connectors/website/browser/agent';
import { gateOf, waysIn } from '../../src/features/connectors/website/deciding/gates';
import { itemsOf } from '../../src/features/connectors/website/deciding/items';
import { leadsOf } from '../../src/features/connectors/website/deciding/leads';
import * as lists from '../../src/features/connectors/website/deciding/lists';
import { cookieRefusal } from '../../src/features/connectors/website/deciding/overlays';
import { NEWSLETTER, SIGN_IN_FORM } from '../support/customerArea';

let browser: Browser;
let page: Page;

async function viewOf(html: string) {
  await page.evaluate(`document.body.innerHTML = ${JSON.stringify(html)}`);
  const url = 'https://shop.example/';
  return { ...(await readFrames(page.frames()))[0], url, status: 200, frames: [url] };
}

const listed = (view, aboutDocuments = true) =>
  itemsOf(view, { aboutDocuments, inDetail: false, taught: [] });
/** The right controls are marked with the class `x`, which means nothing to the connector. */
const marked = ({ controls }) => controls.filter(({ hints }) => /^x\b/.test(hints));
const inBrief = ({ position, text }) => `${position} ${text}`;
const rows = (draw: (n: number) => string) => [3, 2].map(draw).join('');

describe.runIf(hasPrograms('chromium'))('reading a page', () => {
  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: findProgram('chromium') });
    page = await browser.newPage({ offline: true });
    await page.setContent('<!doctype html><base href="https://shop.example/"><body>');
    await page.evaluate(`void (${agentScript})`);
  });
  afterAll(() => browser.close());

  // prettier-ignore
  test.each([
    ['links that carry their date', `<ul>${rows((n) => `<li><a class=x href=/f/${n}>Facture du 0${n}/01/2026</a>`)}</ul>`],
    ['months alone', `<h2>Bulletins de paie</h2>${rows((n) => `<a class=x href=/f/${n}>Mars 202${n}</a><br>`)}`],
    ['months under their year', '<div><h2>2026</h2><p><a class=x href=/1>janvier</a><p><a class=x href=/2>février</a></div>'],
    ['a row of months', `<table><tr><td>2026<td><a class=x href=/1.pdf>Janvier</a> <a class=x href=/2.pdf>Février</a></table>`],
    ['a number, a view and a file', `<table>${rows((n) => `<tr><td><a href=/i/${n}>INV-00${n}</a><td>Mar ${n}, 2026<td>$12.00<td><a href=/i/${n}>View</a> <a class=x href=/d/${n}>PDF</a> <a href=/c/${n}>Download CSV</a>`)}</table>`],
    ['an invoice and its credit note', `<table><tr><td>05/03/2026<td>12,00 €<td><a class=x href=/1>Facture (PDF)</a> <a class=x href=/2>Avoir (PDF)</a> <a href=/3>Bon de livraison (PDF)</a></table>`],
    ['pictures under a header', `<table><tr><th>Date<th>Facture<th>${rows((n) => `<tr><td>0${n}/01/2026<td><a class=x href=/g/${n}><img width=9 height=9></a><td><a href=/h/${n}><img width=9 height=9></a>`)}</table>`],
    ['icon fonts', rows((n) => `<div class=r><span>${n} févr. 2026</span><button class=x><i class=material-icons>file_download</i></button><button><i class=material-icons>delete</i></button></div>`)],
    ['a drawn icon', rows((n) => `<article>Statement, June 202${n} <button class=x><svg width=9 height=9><title>Save as PDF</title></svg></button></article>`)],
    ['whole rows', `<table>${rows((n) => `<tr class=x onclick="go()"><td>F-00${n}<td>0${n}/01/2026<td>9,00 €<td>À payer`)}</table>`],
    ['whole rows with a button to pay', `<table>${rows((n) => `<tr class=x onclick="go()"><td>F-00${n}<td>0${n}/01/2026<td>9,00 €<td><button>Payer</button>`)}</table>`],
    ['a file in a row that listens too', `<table>${rows((n) => `<tr onclick="go()"><td>0${n}/01/2026<td>9,00 €<td><a class=x href=/d/${n}>PDF</a>`)}</table>`],
    ['short numbers', `<table>${rows((n) => `<tr><td><a class=x href=/order/${n}>${n}</a><td><a href=/plan/1>Standard</a><td>Jan. ${n}, 2026<td>9.00 EUR`)}</table>`],
    ['a grid with no rows', `<div style="display: grid">${rows((n) => `<div>0${n}/01/2026</div><div>9,00 €</div><div><a href=/v/${n}>Voir</a></div><div><button class=x>Télécharger</button></div>`)}</div>`],
    ['a definition list', `<dl>${rows((n) => `<dt>${n} May 2026<dd>Net pay £900.00 <a class=x href=/d/${n}>View payslip</a>`)}</dl>`],
    ['plain lines', rows((n) => `Facture du 0${n}/01/2026 : <a class=x href=/d/${n}>cliquez ici</a> <a href=/p>régler</a><br>`)],
    ['whole orders, whatever was bought', rows((n) => `<a class=x href=/o/${n}><p>Gift set<p>${n} May 2026<p>£9.00</p></a>`) + '<a href=/1><p>1 May 2026<p>£9.00<p>Pay now</p></a>'],
    ['closed menus', rows((n) => `<div class=r>${n} May 2026 £5.00 <button aria-haspopup=menu>Actions</button><ul hidden><li><a href=/e/${n}>Email invoice</a><li><a class=x href=/d/${n}>Download</a></ul></div>`)],
    ['a second list for narrow screens', `<table>${rows((n) => `<tr><td>0${n}/01/2026<td>9,00 €<td><button class=x>Télécharger</button>`)}</table><div hidden>${rows((n) => `<p>0${n}/01/2026 9,00 € <button>Télécharger</button>`)}</div>`],
    ['rows that read alike', `<table>${rows((n) => `<tr><td>05/01/2026<td>9,00 €<td><a class=x href=/d/${n}>Télécharger</a>`)}</table>`],
    ['papers among leaflets', `<ul><li>Attestation d’assurance habitation <a class=x href=/1>Télécharger</a><li>Attestation scolaire <a class=x href=/2>Télécharger</a><li>Conditions générales 2026 <a href=/3>Télécharger</a><li><a href=/guide.pdf>Comprendre ma facture</a><li><a href=/5>Téléchargez notre application</a></ul>`],
    ['yearly papers', rows((n) => `<div class=c><h3>Avis d’impôt 202${n} sur les revenus</h3><button class=x>Consulter</button></div>`)],
    ['titles that name an act', `<ul><li><a class=x href=/1>Renewal letter, 3 March 2026 (PDF)</a><li><a class=x href=/2>Télécharger l’attestation de résiliation</a><li><a class=x href=/3>Pay statement, May 2026</a></ul>`],
    ['orders', rows((n) => `<section class=o><header>Order placed ${n} March 2026 Total £9.00 Order # 40${n}-11</header><ul><li><a href=/p/1>USB cable 100 W</a> <a href=/b>Buy it again</a><li><a href=/p/2>Lamp 2000</a> <a href=/b>Buy it again</a></ul><footer><a class=x href=/i/${n}>Invoice</a> <a href=/t/${n}>Track parcel</a></footer></section>`)],
    ['a way out to a hosted invoice', `<table>${rows((n) => `<tr><td>Mar ${n}, 2026<td>$12.00<td><a class=x href=/i/${n}><svg class=lucide-external-link width=9 height=9></svg></a>`)}</table>`],
    ['bare buttons under a header', `<table><tr><th>Date<th>Facture<th>${rows((n) => `<tr><td>0${n}/01/2026<td><button class=x></button><td><button></button>`)}</table>`],
    ['pictures of acts', `<table>${rows((n) => `<tr><td>0${n}/01/2026<td>9,00 €<td><a href=/delete/${n}.pdf><img width=9 height=9></a><a href=/d?f=${n}.pdf><i class=fa-trash></i></a><button><i class=fa-file-signature></i></button><button><i class=send-pdf></i></button>`)}</table>`],
    ['acts that mention an invoice', `<table>${rows((n) => `<tr><td>0${n}/01/2026<td>9,00 €<td><a href=/1>Régler la facture</a><button>Contester la facture</button><button>Recevoir le PDF par e-mail</button><a href=/2>Télécharger et accepter</a><a href=/invoice/${n}/pay>Invoice</a><form method=post><button>Facture groupée</button></form><button>Split this bill</button>`)}</table>`],
  ])('documents: %s', async (name, html) => {
    const view = await viewOf(`<h1>Documents</h1>${html}`);
    const items = listed(view);
    expect(items.map(({ control }) => inBrief(control))).toEqual(marked(view).map(inBrief));
    if (!name.includes('alike')) expect(items.filter(({ identity }) => identity.endsWith('|2'))).toEqual([]);
    expect(new Set(items.map(({ identity }) => identity)).size).toBe(items.length);
  });

  test('equal bills differ by their month, and by the year and the line that are chosen', async () => {
    const identities = new Set();
    for (const [month, year, line] of [
      ['mai', 2026, 11],
      ['juin', 2026, 11],
      ['mai', 2025, 11],
      ['mai', 2026, 22],
    ]) {
      const view =
        await viewOf(`<select><option>${year}</select><button aria-haspopup=listbox>06 00 00 00 ${line}</button>
        <h1>Factures</h1><table><tr><td>${month}<td>9,99 €<td><button>Télécharger</button></table>`);
      identities.add(listed(view)[0].identity);
    }
    expect(identities.size).toBe(4);
  });

  test('a charge is unfolded on any page', async () => {
    const view = await viewOf(
      `<h1>Activity</h1>${rows((n) => `<p><button aria-expanded=false>May ${n}, 2026 Gas £70.10</button>`)}`
    );
    expect(listed(view, false)).toHaveLength(2);
  });

  test('a document keeps its identity as it is paid, and as its list grows', async () => {
    const card = (month: string, status: string) =>
      `<div class=card><b>Facture de ${month} 2026</b><p>42,00 €<p>${status}</p><a href=/d/${Math.random()}>Télécharger (PDF, ${status.length} Ko)</a></div>`;
    const [alone] = listed(
      await viewOf(`<h1>Factures</h1>${card('mars', 'À payer avant le 15/04/2026')}`)
    );
    const later = listed(
      await viewOf(
        `<h1>Factures</h1>${card('avril', 'Nouveau')}${card('mars', 'Payée le 12/04/2026')}`
      )
    );
    expect(later.map(({ identity }) => identity === alone.identity)).toEqual([false, true]);
  });

  // prettier-ignore
  test.each([
    ['signIn', `${NEWSLETTER}<form><h2>Nouveau client</h2><input type=email><input type=password><button>Créer mon compte</button></form>${SIGN_IN_FORM}`],
    ['signIn', `${SIGN_IN_FORM}<div class="grecaptcha-badge" style="height: 60px"></div>`],
    [undefined, NEWSLETTER],
    [undefined, '<form><input type=password placeholder="Current password"><input type=password placeholder="New password"><button>Submit</button></form>'],
    [undefined, '<p>Un code promo vous a été envoyé</p><label>Code promo <input name=code></label><button>Valider</button>'],
    ['code', '<h1>Check your email</h1><p>We sent a 6-digit code.</p><input name=code><button>Verify</button><button>Resend code</button>'],
    ['code', `<h1>Confirmez votre identité</h1>${'<input maxlength=1>'.repeat(6)}`],
    ['sendCode', '<h1>Vérification</h1><button>Recevoir un code par SMS</button>'],
    ['sendCode', '<p>Où envoyer votre code de sécurité ?</p><label><input type=radio checked> SMS</label><button>Continuer</button>'],
    [undefined, '<p>Set up two-factor authentication</p><button>Continue</button>'],
    ['trustDevice', '<h1>Trust this browser?</h1><button>Not now</button><button>Yes</button>'],
    ['captcha', `${SIGN_IN_FORM}<div class="h-captcha" style="height: 78px"></div>`],
    ['captcha', '<h1>Verify you are human</h1><input type=checkbox>'],
    ['keypad', `Identifiant <input name=login>${[...'5830174926'].map((key) => `<button>${key}</button>`).join('')}<button>Se connecter</button>`],
  ])('gate %#: %s', async (expected, html) => {
    const gate: any = gateOf(await viewOf(html), true);
    expect(gate?.obstacle ?? gate?.kind).toBe(expected);
    if (expected === 'signIn') expect([gate.form.login.hints, gate.form.password.hints]).toEqual(['login', 'password']);
  });

  test('the way in, and the refusal of cookies, are told from their neighbours', async () => {
    const view =
      await viewOf(`<a href=/1>Espace pro : connexion</a><a href=/2>Sign in with Google</a><a href=/3>Devenir client</a><a href=/4>Espace abonné</a>
      <p>Votre devis du 3 mars pour la rénovation de la toiture et des gouttières attend votre réponse. <button>Refuser</button></p>
      <p>This site would like to use cookies to measure its audience and to show you offers. <button>Accept all</button><button>Necessary only</button></p>`);
    expect([waysIn(view)[0].text, cookieRefusal(view).text]).toEqual([
      'Espace abonné',
      'Necessary only',
    ]);
  });

  // prettier-ignore
  test.each([
    ['switches', [], '<button role=switch>Monthly receipts</button><div role=checkbox onclick="go()">Factures</div>'],
    ['radio buttons', ['Factures'], ['Facture en ligne', 'Relevés trimestriels', 'Factures'].map((text) => `<label><input type=radio>${text}</label>`).join('')],
    ['unknown verbs', ['Manage billing', 'Tax documents'], ['Annual billing', 'Facturation annuelle', 'Consolidate invoices', 'Manage billing', 'Tax documents'].map((text) => `<button>${text}</button>`).join('')],
    ['plans on sale', [], `<ul>${rows((n) => `<li>Abonnement ${n}00 Go, 1${n},99 € <button>Choisir</button>`)}</ul><h2>Nos offres</h2><button>Contrat 365</button>`],
    ['the steps of a payment', [], '<h1>Payer mes factures</h1><form method=post><select><option>5 mai 2027<option>5 juin 2027</select><button>Suivant</button></form>'],
    ['contracts named by what they cover', ['3 quai Vert', 'Habitation'], '<nav><button role=menuitem>Auto</button></nav><h1>Mes documents</h1><select><option>12 rue Haute<option>3 quai Vert</select><select><option>Plus récents<option>Plus anciens</select><p role=option>Habitation'],
    ['a posted way to a portal', ['Manage billing'], '<form method=post><button>Manage billing</button><button>Consolidate billing</button></form>'],
    ['a search', ['Rechercher'], '<header><button>Search</button></header><h1>Factures</h1><form method=post><input type=date><button>Rechercher</button></form>'],
    ['folders', ['Acme (12)', 'Santé'], '<h1>Mes documents</h1><a href=/1>Acme (12)</a><a href=/2>Divers (0)</a><a href=/3><i class=icon-folder></i>Santé</a>'],
  ])('ways on: %s', async (_, expected, html) => {
    const view = await viewOf(html);
    const controls = lists.freeControls(view, []);
    const targets: any[] = [
      ...leadsOf(controls, () => true),
      ...lists.contractsOf(view, controls),
      ...lists.periodsOf(view, controls),
      { control: lists.nextPage(controls, 1) ?? lists.searchButton(controls) },
    ];
    expect(targets.flatMap(({ option, control }) => option ?? control?.text ?? [])).toEqual(expected);
  });

  test('years and contracts are chosen, and settings are not', async () => {
    const view = await viewOf(`<label>Contrat <select><option>N° 111<option>N° 222</select></label>
      <a href=?y=2025>2025</a><a href=?t=1>To pay 1</a><a href=?t=2>Paid 3</a><button aria-current=true>2026</button>
      <form method=post><label>Période de facturation <select><option>Mensuelle<option>Annuelle</select></label><button>Valider</button></form>
      <label>Subscription <select><option>Basic<option>Premium</select></label>
      <form method=post><label>Ligne principale <select><option>06 11<option>06 22</select></label><button>Enregistrer</button></form>`);
    const controls = lists.freeControls(view, []);
    const targets: any[] = [
      ...lists.contractsOf(view, controls),
      ...lists.tabsOf(view, controls),
      ...lists.periodsOf(view, controls),
    ];
    expect(targets.map((target) => target.option ?? target.control.text)).toEqual([
      'N° 222',
      'Paid 3',
      '2025',
    ]);
  });
});
