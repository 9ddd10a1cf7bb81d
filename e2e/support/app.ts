import axe from 'axe-core';
import { fileURLToPath } from 'node:url';
import { chromium, type Browser, type Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';

import { en } from '../../apps/mobile/locales/en';
import { fr } from '../../apps/mobile/locales/fr';
import { TestClock } from '../../apps/server/test/support/clock';
import { findProgram, hasPrograms } from '../../apps/server/test/support/programs';
import { startTestServer } from '../../apps/server/test/support/server';

const inRepository = (file: string) => fileURLToPath(new URL(`../../${file}`, import.meta.url));

export const hasBrowser = hasPrograms('chromium');
export type Phone = Awaited<ReturnType<typeof openPhone>>;

let browser: Promise<Browser> | undefined;
afterAll(async () => (await browser)?.close());

/** The real server with the built web app. Its clock starts at the browser's time, then stands still. */
export function startApp(env: Record<string, string> = {}) {
  return startTestServer(env, {
    clock: new TestClock(Date.now()),
    webRoot: inRepository('dist/web'),
  });
}

interface Look {
  colorScheme?: 'light' | 'dark';
  locale?: 'en-GB' | 'fr-FR';
}

/** A fresh install. An uncaught error, a breach of the CSP or a call to another host fails the test. */
export async function openPhone(
  server: { url: string },
  { colorScheme = 'light', locale = 'en-GB' }: Look = {}
) {
  browser ??= chromium.launch({ executablePath: findProgram('chromium') });
  const context = await (
    await browser
  ).newContext({
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    colorScheme,
    locale,
  });
  // A step may wait for the server to start a decoder or a browser, on the same machine.
  context.setDefaultTimeout(60_000);
  const page = await context.newPage();
  const text = locale === 'fr-FR' ? fr : en;

  const faults: string[] = [];
  const noteIfForeign = (url: string) => {
    if (/^(http|ws)/.test(url) && new URL(url).host !== new URL(server.url).host)
      faults.push(`Request to ${url}`);
  };
  context.on('request', (request) => noteIfForeign(request.url()));
  page.on('websocket', (socket) => noteIfForeign(socket.url()));
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('console', (line) => {
    if (line.text().includes('Content Security Policy')) faults.push(line.text());
  });
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') await phone.screenshot(`failed-${task.id}`);
    await context.close();
    expect(faults).toEqual([]);
  });

  // Screens further down the stack stay in the page, hidden.
  const shown = { visible: true };
  const phone = {
    page,
    context,
    /** The app's strings, in this phone's language. */
    text,
    go: (route = '/') => page.goto(`${server.url}/app${route}`),
    /** Presses the last such button: a dialog or sheet comes after the screen behind it. */
    press: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).last().click(),
    fill: (label: string, value: string) =>
      page.getByLabel(label, { exact: true }).filter(shown).last().fill(value),
    tab: (name: string) => page.getByRole('tab', { name }).click(),
    see: (words: string | RegExp) => page.getByText(words).filter(shown).first().waitFor(),
    gone: (words: string | RegExp) =>
      page.getByText(words).filter(shown).first().waitFor({ state: 'detached' }),

    /** Goes as far as the e-mail code. */
    async enterCode(email = 'owner@example.org') {
      await phone.fill(text.auth.email.label, email);
      await phone.press(text.auth.email.submit);
      await phone.fill(text.auth.code.label, '123456');
      await phone.press(text.auth.signIn);
    },
    async signIn(email?: string) {
      await phone.enterCode(email);
      await page.getByRole('tab', { name: text.common.areas.home }).waitFor();
      return phone;
    },

    screenshot: (name: string) =>
      page.screenshot({ path: inRepository(`.cache/screenshots/${name}.png`) }),
    expectAccessible: async () => expect(await accessibilityFaults(page)).toEqual([]),
  };
  await phone.go();
  return phone;
}

async function accessibilityFaults(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })"
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`)
  );
}
