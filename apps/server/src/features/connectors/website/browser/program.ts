import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Settings } from '../../../../platform/basics/settings';

type BrowserSettings = Pick<Settings, 'browser' | 'dataDir' | 'mode'>;

export interface Program {
  file: string;
  sandboxed: boolean;
}

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
];
const APPLICATIONS = [
  ...['Chromium', 'Google Chrome', 'Microsoft Edge'].map(
    (name) => `/Applications/${name}.app/Contents/MacOS/${name}`
  ),
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
  'C:/Program Files (x86)/Microsoft/Edge/Application/msedge.exe',
];

const ownFolder = (dataDir: string): string => path.join(dataDir, 'catalogue', 'browser');

function ownCopies(dataDir: string): string[] {
  const folder = ownFolder(dataDir);
  return (existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: 'utf8' }) : [])
    .filter((name) => /headless[-_]shell(\.exe)?$/.test(name))
    .map((name) => path.join(folder, name));
}

const onPath = (command: string): string[] =>
  (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.resolve(folder, command));

export function findBrowser({ browser, dataDir }: BrowserSettings): string | undefined {
  if (browser) return [...onPath(browser), path.resolve(browser)].find(existsSync);
  return (
    [...COMMANDS.flatMap(onPath), ...APPLICATIONS].find(existsSync) ?? ownCopies(dataDir).at(-1)
  );
}

/** The browser to start, or one line that tells the operator why there is none. */
export function chooseProgram(
  settings: BrowserSettings,
  asRoot = process.getuid?.() === 0
): Program | string {
  const file = findBrowser(settings);
  if (!file)
    return settings.browser
      ? `DOCVAULT_BROWSER names ${settings.browser}, which does not exist.`
      : 'no Chromium, Chrome or Edge was found. "docvault catalogue install" gets one.';
  if (asRoot && settings.mode === 'hosted')
    return "a browser's sandbox does not work for root. Run the server as another user.";
  return { file, sandboxed: !asRoot };
}

/** Downloads Playwright's build of Chromium into the data folder. Tells whether it could. */
export function installBrowser(dataDir: string): boolean {
  const manifest = createRequire(import.meta.url).resolve('playwright-core/package.json');
  const { status } = spawnSync(
    process.execPath,
    [path.join(manifest, '../cli.js'), 'install', '--only-shell', 'chromium'],
    { stdio: 'inherit', env: { ...process.env, PLAYWRIGHT_BROWSERS_PATH: ownFolder(dataDir) } }
  );
  return status === 0;
}
