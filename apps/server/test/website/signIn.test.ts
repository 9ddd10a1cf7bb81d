import { DAY, MINUTE } from '@docvault/protocol';
import { describe, expect, test } from 'vitest';

import { hasPrograms } from '../../../../scripts/programs';
import {
  CUSTOMER,
  NEWSLETTER,
  redirect,
  SIGN_IN_FORM,
  type Area,
  type Routes,
} from '../support/customerArea';
import { everyByteUnder } from '../support/server';
import { AT_A_PERSONS_PACE, connectArea, stuckOn } from '../support/website';

const CODE_PAGE = `<h1>Vérification</h1><p>Saisissez le code envoyé au 06 •• •• •• 42.</p><form method="post" action="/code">
  ${'<input name="d" maxlength="1" oninput="this.nextElementSibling.focus()">'.repeat(6)}
  <label><input type="checkbox" name="offers"> Recevoir nos offres</label>
  <label><input type="checkbox" name="keep"> Faire confiance à cet appareil</label><button>Valider</button></form>`;

const withCode = (area: Area): Routes => ({
  '/session': (visit) =>
    area.accepts(visit.form) && visit.cookies.device ? area.admit(visit) : redirect(visit, '/ask'),
  '/ask': () => CODE_PAGE,
  '/code'(visit) {
    if (visit.form.has('offers')) return redirect(visit, '/trap/offers');
    if (visit.form.getAll('d').join('') !== '481516') return `<p>Code incorrect.</p>${CODE_PAGE}`;
    area.admit(visit, ...(visit.form.has('keep') ? ['device=known'] : []));
  },
});

describe.runIf(hasPrograms('chromium'))('signing in', AT_A_PERSONS_PACE, () => {
  test('from a home page, past a cookie wall, in two steps inside a frame', async () => {
    const { area, account, server } = await connectArea(
      () => ({
        '/': () => `<a href="/trap/join">Créer un compte</a> <a href="/door">Espace client</a>${NEWSLETTER}
        <div id="wall" style="position: fixed; inset: 0; background: white">Nous utilisons des cookies.
          <button onclick="fetch('/trap/cookies')">Tout accepter</button>
          <button onclick="fetch('/refused'); wall.remove()">Continuer sans accepter</button></div>`,
        '/door': () => `${NEWSLETTER}<iframe src="/login"></iframe>`,
        '/login':
          () => `<form method="post" action="/second"><input name="site" style="position: absolute; left: -999px">
        Identifiant <input name="login"><button>Continuer</button></form>`,
        '/second': ({
          form,
        }) => `<form method="post" action="${form.get('site') ? '/trap/robot' : '/session'}" target="_top">
        <input type="hidden" name="login" value="${form.get('login')}"><input type="password" name="password"><button>Valider</button></form>`,
      }),
      1
    );
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 1 });
    expect(area.hits('/refused')).toHaveLength(1);
    const kept = Buffer.concat([
      await everyByteUnder(server.dataDir),
      Buffer.from(server.printed.join()),
    ]);
    expect([CUSTOMER.password, ...area.sessions].filter((secret) => kept.includes(secret))).toEqual(
      []
    );
  });

  test('C4: a wrong password is tried once', async () => {
    const { area, account, credentials } = await connectArea();
    const refused = await account.run({ credentials: { ...credentials, password: 'wrong' } });
    expect(refused).toMatchObject({ state: 'loginFailed', progress: { step: 'signingIn' } });
    expect(area.attempts).toBe(1);
  });

  test('maintenance is tried again, unless the password has been sent', async () => {
    let closed = '/';
    const maintenance = '<h1>Site en maintenance</h1>';
    const { account } = await connectArea(() => ({
      '/': () => (closed === '/' ? maintenance : SIGN_IN_FORM),
      '/session': () => maintenance,
    }));
    expect(await account.run()).toMatchObject({
      lastError: 'unreachable',
      nextRetryAt: expect.any(String),
    });
    closed = '/session';
    expect(await account.run()).toMatchObject(stuckOn('unclearSignIn'));
  });

  test('another domain is given the password only once the user has named it', async () => {
    const { area, account } = await connectArea(
      () => ({
        '/': (visit) =>
          visit.url.hostname === 'localhost'
            ? `${SIGN_IN_FORM}<script>oninput = () => fetch('/typed')</script>`
            : redirect(visit, `http://localhost:${visit.url.port}/`),
      }),
      1
    );
    expect(await account.run()).toMatchObject({
      lastError: 'needsUser',
      progress: { obstacle: 'otherDomain', domain: 'localhost' },
    });
    expect(area.hits('/typed')).toEqual([]);
    expect((await account.start({ trustDomain: 'example.org' })).code).toBe('conflict');
    expect(await account.run({ trustDomain: 'localhost' })).toMatchObject({
      state: 'ok',
      docCount: 1,
    });
  });

  test('a redirect cannot pass the password on to another domain', async () => {
    const { account } = await connectArea(() => ({
      '/session': ({ url, response }) =>
        void response
          .writeHead(307, { location: `http://localhost:${url.port}/trap/password` })
          .end(),
    }));
    expect(await account.run()).toMatchObject(stuckOn('otherDomain'));
  });

  test('a code goes into six boxes, and the device stays remembered', async () => {
    const { area, account, server } = await connectArea(withCode, 1);
    expect((await account.run()).challenge).toMatchObject({
      kind: 'code',
      message: 'Saisissez le code envoyé au 06 •• •• •• 42.',
    });
    expect((await account.run({ answers: { code: '000000' } })).challenge.message).toBe(
      'Code incorrect.'
    );
    expect(await account.run({ answers: { code: '481 516' } })).toMatchObject({
      state: 'ok',
      docCount: 1,
    });

    area.sessions.clear();
    await server.advance(DAY);
    expect(await account.run({ trigger: 'auto' })).toMatchObject(stuckOn('needsCode'));
    expect(area.attempts).toBe(1);
    expect(await account.run()).toMatchObject({ state: 'ok', challenge: null });
  });

  test('an approval is taken up from its cookies, once its browser has been closed', async () => {
    let isApproved = false;
    const { area, account, server } = await connectArea(
      (area) => ({
        '/session'(visit) {
          visit.response.setHeader('set-cookie', `pending=${area.accepts(visit.form)}`);
          redirect(visit, '/wait');
        },
        '/wait': (visit) =>
          isApproved && visit.cookies.pending === 'true'
            ? area.admit(visit)
            : 'Approve this sign-in in your mobile app.',
      }),
      1
    );
    expect((await account.run()).challenge).toMatchObject({ kind: 'approval', fields: [] });
    expect(server.context.runs.holders()).toHaveLength(1);
    await server.advance(10 * MINUTE);
    expect(server.context.runs.holders()).toEqual([]);
    isApproved = true;
    expect(await account.run({ answers: {} })).toMatchObject({ state: 'ok', docCount: 1 });
    expect(area.attempts).toBe(1);
  });
});
