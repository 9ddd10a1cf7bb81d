import { MiB, SECOND } from '@docvault/protocol';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { BrowserContext, BrowserContextOptions } from 'playwright-core';

import { agentScript, ask } from './agent';
import { Catcher } from './catcher';
import { FormWatch } from './formWatch';
import { openGateway, type TrafficGuard } from './gateway';
import type { Program } from './program';
import { Tab } from './tab';
import { Windows } from './windows';
import { within } from './within';
import { RunFailure, type Held } from '../../kit/connector';

/** What keeps a browser signed in. */
export interface Profile {
  storage: Awaited<ReturnType<BrowserContext['storageState']>>;
  session?: { origin: string; items: [string, string][] };
}

export interface SessionOptions {
  program: Program;
  guard: TrafficGuard;
  profile: Profile | undefined;
  screen: Pick<BrowserContextOptions, 'viewport' | 'deviceScaleFactor'>;
}

const LARGEST_STORAGE = 2 * MiB;
// This switch replaces Playwright's own, so it repeats what matters of that one.
const FEATURES_OFF = [
  // These call the browser's maker.
  'AimEnabled,AutofillServerCommunication,LensOverlay,MediaRouter,NetworkTimeServiceQuerying',
  'OptimizationHints,PreconnectToSearch,Translate,msForceBrowserSignIn',
  // These get in the way of driving it.
  'AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable,PaintHolding,ThirdPartyStoragePartitioning',
  // These each keep a process for nothing.
  'SpareRendererForSitePerProcess,WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
];
const SWITCHES = [
  `--disable-features=${FEATURES_OFF.join()}`,
  // Whatever does not go through the gateway goes nowhere.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--webrtc-ip-handling-policy=disable_non_proxied_udp',
  '--force-webrtc-ip-handling-policy=disable_non_proxied_udp',
  '--disable-quic',
  '--disable-gpu',
  '--js-flags=--max-old-space-size=512',
];

/** One browser, with a profile that lives in its memory. */
export class Session implements Held {
  readonly forms = new FormWatch();
  tab!: Tab;
  #context!: BrowserContext;
  readonly #halt = new AbortController();
  readonly #undo: (() => unknown)[];
  #opening: Promise<unknown> = Promise.resolve();
  #closing: Promise<void> | undefined;

  constructor(afterClosing: () => void) {
    this.#undo = [afterClosing];
  }

  /** Its reason is the limit that was met. */
  get halted(): AbortSignal {
    return this.#halt.signal;
  }

  readonly overLimit = (): void => {
    this.#halt.abort(new RunFailure('limitReached'));
    this.close();
  };

  async open(options: SessionOptions): Promise<void> {
    await (this.#opening = this.#launch(options));
  }

  async #launch({ program, guard, profile, screen }: SessionOptions): Promise<void> {
    // Loaded here, since it is large and many servers never need it.
    const { chromium } = await import('playwright-core');
    const home = await mkdtemp(path.join(tmpdir(), 'docvault-run-'));
    this.#undo.push(() => rm(home, { recursive: true, force: true, maxRetries: 3 }));
    const gateway = await openGateway(guard, this.overLimit);
    this.#undo.push(gateway.close);
    // It is driven through a pipe, and exits when that closes: also if this process is killed.
    const browser = await chromium.launch({
      executablePath: program.file,
      chromiumSandbox: program.sandboxed,
      args: SWITCHES,
      env: { HOME: home, TMPDIR: home, PATH: '/usr/bin:/bin' },
      handleSIGINT: false,
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    this.#undo.push(() => browser.close());

    const context = await browser.newContext({
      ...screen,
      locale: 'fr-FR',
      timezoneId: 'Europe/Paris',
      proxy: { server: gateway.url },
      storageState: profile?.storage,
      acceptDownloads: false,
      serviceWorkers: 'block',
      reducedMotion: 'reduce',
    });
    this.#context = context;
    context.setDefaultTimeout(15 * SECOND);
    await context.addInitScript(agentScript);
    await this.forms.start(await browser.newBrowserCDPSession());
    const devtools = await browser.newBrowserCDPSession();
    const catcher = new Catcher(devtools, this.overLimit);
    await catcher.start();
    const windows = new Windows(context, devtools);
    this.tab = new Tab(context, windows, catcher, gateway, this.halted);
    await windows.start(this.overLimit);
    if (profile?.session) await this.#restore(profile.session);
  }

  /** For the first page only: a site that clears a stale token must not find it there again. */
  async #restore({ origin, items }: NonNullable<Profile['session']>): Promise<void> {
    const { page } = this.tab;
    const script = await page.addInitScript(`if (location.origin === ${JSON.stringify(origin)})
      for (const [key, value] of ${JSON.stringify(items)}) sessionStorage.setItem(key, value)`);
    page.once('domcontentloaded', () => within(SECOND, script.dispose()));
  }

  /** Undefined if the browser can no longer tell. */
  async profile(): Promise<Profile | undefined> {
    const storage = await within(10 * SECOND, this.#context.storageState({ indexedDB: true }));
    if (!storage) return undefined;
    const frame = this.tab.page.mainFrame();
    const items = await ask(frame, 'sessionItems', []);
    const whole = { storage, session: items && { origin: new URL(frame.url()).origin, items } };
    const fits = JSON.stringify(whole).length <= LARGEST_STORAGE;
    return fits ? whole : { storage: { cookies: storage.cookies, origins: [] } };
  }

  close(): Promise<void> {
    return (this.#closing ??= this.#close());
  }

  async #close(): Promise<void> {
    this.#halt.abort(new RunFailure('interrupted'));
    await Promise.allSettled([this.#opening]);
    for (const undo of this.#undo.reverse()) await Promise.allSettled([undo()]);
  }
}
