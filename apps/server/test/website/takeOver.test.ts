import { MINUTE } from '@docvault/protocol';
import { describe, expect, test } from 'vitest';

import { hasPrograms } from '../../../../scripts/programs';
import {
  billOf,
  redirect,
  SIGN_IN_FORM,
  tableOf,
  type Area,
  type Routes,
} from '../support/customerArea';
import { A_JPEG, takeOver } from '../support/takeOver';
import { AT_A_PERSONS_PACE, connectArea, stuckOn } from '../support/website';

const AT_THE_BOTTOM = 'style="position: fixed; left: 0; bottom: 0; width: 100%; height: 60px"';
const BOTTOM = { x: 100, y: 540 };

/** A captcha, and then wording that says nothing. */
const puzzling = (area: Area): Routes => ({
  '/': () => SIGN_IN_FORM.replace('<button>', `<input name="captcha" ${AT_THE_BOTTOM}><button>`),
  '/session': (visit) =>
    area.accepts(visit.form) && visit.form.get('captcha') === 'xk4'
      ? area.admit(visit)
      : redirect(visit, '/'),
  '/in/home': () => `<main></main><button ${AT_THE_BOTTOM}
    onclick="fetch('/in/corner').then((r) => r.text()).then((html) => (document.querySelector('main').innerHTML = html))">Mon petit coin</button>`,
  '/in/corner': () => tableOf(area.bills, ({ id }) => `<a href="/in/file?id=${id}">Ouvrir</a>`),
});

describe.runIf(hasPrograms('chromium'))('taking over', AT_A_PERSONS_PACE, () => {
  test('the user passes a captcha and shows the documents, which serves later runs', async () => {
    const { area, account, server, user } = await connectArea(puzzling, 1);
    expect(await account.run()).toMatchObject(stuckOn('captcha'));
    expect(area.attempts).toBe(0);

    const hands = await takeOver(account, user);
    await hands.sees({ address: `${area.origin}/`, trusted: true, picture: A_JPEG });
    const stranger = await server.signIn('stranger@example.org');
    expect((await stranger.get(`${account.route}/screen`)).status).toBe(404);
    await hands.send('tap', BOTTOM);
    await hands.sees({ focus: 'text' });
    await hands.send('type', { text: 'xk5' });
    await hands.send('type', { erase: 1, text: '4' });
    await hands.send('enter');
    await hands.sees({ address: `${area.origin}/in/home`, focus: null, picture: A_JPEG });
    expect((await hands.send('fill')).code).toBe('conflict');
    await hands.send('tap', BOTTOM);
    await hands.send('done');
    expect(await account.settled()).toMatchObject({ state: 'ok', docCount: 1 });

    area.bills.unshift(billOf(2));
    expect(await account.run()).toMatchObject({ state: 'ok', docCount: 2 });
    expect(area.attempts).toBe(1);
  });

  test('another domain is marked and is given no password, and ten idle minutes end it', async () => {
    const { account, server, user } = await connectArea(() => ({
      '/': (visit) =>
        visit.url.hostname === 'localhost'
          ? `${SIGN_IN_FORM}<script>oninput = () => fetch('/trap/typed')</script>`
          : redirect(visit, `http://localhost:${visit.url.port}/`),
    }));
    const hands = await takeOver(account, user);
    expect((await hands.send('fill')).code).toBe('conflict');
    for (let minute = 0; minute < 9; minute++) await server.advance(MINUTE);
    await hands.sees({ trusted: false });
    await server.advance(MINUTE);
    expect(await account.settled()).toMatchObject(stuckOn('takeOverEnded', 'takenOver'));
    expect((await hands.send('enter')).code).toBe('gone');
  });
});
