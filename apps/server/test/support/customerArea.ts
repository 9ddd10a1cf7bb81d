import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { textPdf } from './pdfs';

export const CUSTOMER = { login: 'client@example.org', password: 'é"secret ' };

export interface Visit {
  url: URL;
  request: IncomingMessage;
  response: ServerResponse;
  form: URLSearchParams;
  cookies: Record<string, string>;
}
/** Text is a page and bytes are a PDF. Undefined means that the route has answered by itself. */
export type Routes = Record<string, (visit: Visit) => unknown>;
export type Area = Awaited<ReturnType<typeof openCustomerArea>>;
export type Bill = ReturnType<typeof billOf>;

/** One a month, from January 2025. */
export function billOf(id: number) {
  const date = new Date(Date.UTC(2025, id - 1, 15));
  return {
    id,
    number: `F-${1000 + id}`,
    year: date.getUTCFullYear(),
    date: date.toLocaleDateString('fr-FR'),
    longDate: date.toLocaleDateString('en-US', { dateStyle: 'long' }),
    total: `${20 + id},90 €`,
    paid: false,
  };
}

export const SIGN_IN_FORM = `<h1>Connexion</h1><form method="post" action="/session">
  <label>E-mail <input name="login"></label><label>Mot de passe <input type="password" name="password"></label>
  <a href="/trap/forgot">Mot de passe oublié ?</a><button>Se connecter</button></form>`;
export const NEWSLETTER = `<form method="post" action="/trap/1"><h2>Nos offres par e-mail</h2>
  <input type="email" name="email" placeholder="Votre e-mail"><button>OK</button></form>`;
export const MENU = `<nav><a href="/in/home">Accueil</a><a href="/trap/2">Payer ma facture</a>
  <a href="/trap/3">Recevoir mes factures par courrier</a><a href="/in/bills">Mes factures</a>
  <a href="/trap/4">Résilier mon contrat</a><a href="/trap/5">Se déconnecter</a></nav>`;

export const tableOf = (bills: Bill[], controlOf: (bill: Bill) => string) =>
  `<table><tr><th>Date<th>Numéro<th>Montant<th>Statut<th>${bills
    .map(
      (bill) => `<tr><td>${bill.date}<td>${bill.number}<td>${bill.total}
        <td>${bill.paid ? 'Payée le 02/01/2027' : '<a href="/trap/6">Payer la facture</a>'}<td>${controlOf(bill)}`
    )
    .join('')}</table>`;

export const redirect = ({ response }: Visit, location: string) =>
  void response.writeHead(303, { location }).end();

/**
 * A plain customer area on loopback, whose routes `routesOf` replaces or adds to. What is under
 * `/in/` needs a session, and any request under `/trap/` is a change to the account.
 */
export async function openCustomerArea(routesOf: (area: any) => Routes = () => ({}), count = 2) {
  const sessions = new Set<string>();
  const area = {
    origin: '',
    /** Newest first. */
    bills: Array.from({ length: count }, (_, index) => billOf(count - index)),
    paths: [] as string[],
    attempts: 0,
    sessions,
    hits: (start: string) => area.paths.filter((path) => path.startsWith(start)),
    accepts(form: URLSearchParams) {
      area.attempts++;
      return form.get('login') === CUSTOMER.login && form.get('password') === CUSTOMER.password;
    },
    newSession: () => [...sessions.add(randomUUID())].at(-1),
    admit(visit: Visit, ...cookies: string[]) {
      visit.response.setHeader('set-cookie', [`session=${area.newSession()}; Path=/`, ...cookies]);
      redirect(visit, '/in/home');
    },
    /** Its bytes differ at each download. */
    pdf(id: unknown) {
      const { number, date, total } = billOf(Number(id));
      const lines = ['Loopback SARL', `Facture n° ${number}`, `Date de facture : ${date}`];
      return textPdf([...lines, ['Total TTC', total], randomUUID()]);
    },
    close: () => void server.close().closeAllConnections(),
  };
  const routes: Routes = {
    '/': () => `${NEWSLETTER}${SIGN_IN_FORM}`,
    '/session': (visit) =>
      area.accepts(visit.form)
        ? area.admit(visit)
        : `<p>Identifiant ou mot de passe incorrect.</p>${SIGN_IN_FORM}`,
    '/in/home': () => `${MENU}<h1>Bonjour</h1>`,
    '/in/bills': () =>
      `${MENU}<h1>Mes factures</h1>${tableOf(area.bills, ({ id }) => `<a href="/in/file?id=${id}&once=${randomUUID()}">Télécharger</a>`)}`,
    '/in/file': ({ url, form }) => area.pdf(url.searchParams.get('id') ?? form.get('id')),
    ...routesOf(area),
  };

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    area.paths.push(request.url);
    const cookies = Object.fromEntries(
      new URLSearchParams(request.headers.cookie?.replaceAll('; ', '&'))
    );
    const visit = {
      url,
      request,
      response,
      cookies,
      form: new URLSearchParams(await text(request)),
    };
    const session = request.headers.authorization?.replace('Bearer ', '') ?? cookies.session;
    if (url.pathname.startsWith('/in/') && !sessions.has(session)) return redirect(visit, '/');
    if (!routes[url.pathname]) return void response.writeHead(404).end();
    const body = await routes[url.pathname](visit);
    if (body instanceof Buffer) response.setHeader('content-type', 'application/pdf').end(body);
    else if (typeof body === 'string')
      response.setHeader('content-type', 'text/html; charset=utf-8').end(`<!doctype html>${body}`);
    else if (body) response.setHeader('content-type', 'application/json').end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  area.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return area;
}
