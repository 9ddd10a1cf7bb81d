import { Failure } from '@docvault/protocol';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';

import { startBridge } from './bridgeProcess';
import {
  catalogueFolder,
  Installation,
  layoutOf,
  recordFile,
  Service,
  type Layout,
} from './installation';

const WOOB_REPOSITORY = 'https://gitlab.com/woob/woob.git';
// woob's core, and what its bank and document modules import beyond it.
const PYTHON_PACKAGES = [
  'woob==3.7',
  'chompjs',
  'deprecated',
  'pycryptodomex',
  'python-jose',
  'schwifty',
  // Some modules post bytes as JSON, which requests can do only through this.
  'simplejson',
  'typing-extensions',
  'xlrd',
];

const LeftOut = z.object({ module: z.string(), leftOut: z.string() });
export type LeftOut = z.infer<typeof LeftOut>;

export interface InstallRequest {
  /** A folder or a git address. */
  modules?: string;
  ref?: string;
}

async function run(command: string, args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)(command, args)).stdout.trim();
  } catch (error) {
    const { code, stderr, stdout } = error as { code?: string; stderr?: string; stdout?: string };
    throw new Failure(
      'installFailed',
      code === 'ENOENT'
        ? `${command} is needed, and is not installed`
        : `${path.basename(command)} failed: ${(stderr || stdout)?.trim()}`
    );
  }
}

/** Gives the modules' commit, where they come from git. */
async function copyModules(
  layout: Layout,
  source: string,
  ref: string | undefined
): Promise<string | null> {
  const isBareRepository = existsSync(path.join(source, 'HEAD'));
  if (existsSync(source) && !isBareRepository && !ref) {
    const nested = path.join(source, 'modules');
    await cp(existsSync(nested) ? nested : source, layout.modules, {
      recursive: true,
      dereference: true,
    });
    return run('git', ['-C', source, 'rev-parse', 'HEAD']).catch(() => null);
  }
  const clone = path.join(layout.root, 'clone');
  await run('git', ['clone', '--quiet', '--bare', '--filter=blob:none', '--', source, clone]);
  const commit = await run('git', [
    '--git-dir',
    clone,
    'rev-parse',
    '--verify',
    '--end-of-options',
    `${ref ?? 'HEAD'}^{commit}`,
  ]);
  await run('git', [
    '-C',
    layout.root,
    '--git-dir',
    clone,
    '--work-tree',
    layout.root,
    'checkout',
    '--quiet',
    commit,
    '--',
    'modules',
  ]);
  await rm(clone, { recursive: true });
  return commit;
}

async function survey(layout: Layout): Promise<{ services: Service[]; leftOut: LeftOut[] }> {
  const bridge = await startBridge(layout.python, 'survey.py', { args: [layout.modules] });
  const found: (Service | LeftOut)[] = [];
  for (let line; (line = await bridge.receive());)
    found.push(z.union([Service, LeftOut]).parse(line));
  await bridge.exited;
  if (!(await bridge.close()))
    throw new Failure('installFailed', 'woob stopped while loading the modules');
  return {
    services: found.filter((entry) => 'fields' in entry),
    leftOut: found.filter((entry) => 'leftOut' in entry),
  };
}

export async function readInstallation(dataDir: string): Promise<Installation | undefined> {
  const file = recordFile(dataDir);
  return existsSync(file)
    ? Installation.parse(JSON.parse(await readFile(file, 'utf8')))
    : undefined;
}

/** Builds a whole new installation beside the one in use, and switches only once it works. */
export async function installCatalogue(
  dataDir: string,
  { modules: source = WOOB_REPOSITORY, ref }: InstallRequest,
  report: (step: string) => void
): Promise<Installation & { leftOut: LeftOut[] }> {
  const home = catalogueFolder(dataDir);
  await mkdir(home, { recursive: true, mode: 0o700 });
  const previous = await readInstallation(dataDir);
  const folder = path.basename(await mkdtemp(path.join(home, 'woob-')));
  const layout = layoutOf(dataDir, folder);
  let installed: Installation & { leftOut: LeftOut[] };
  try {
    report(`1/3 Getting the modules from ${source}`);
    const commit = await copyModules(layout, source, ref);
    report('2/3 Installing woob from PyPI');
    await run(process.platform === 'win32' ? 'python' : 'python3', [
      '-m',
      'venv',
      layout.environment,
    ]);
    await run(layout.python, [
      '-m',
      'pip',
      'install',
      '--quiet',
      '--disable-pip-version-check',
      ...PYTHON_PACKAGES,
    ]);
    report('3/3 Loading the modules');
    installed = { folder, source, commit, ...(await survey(layout)) };
    if (installed.services.length === 0) {
      const reasons = installed.leftOut.map(({ module, leftOut }) => `\n  ${module} ${leftOut}`);
      throw new Failure(
        'installFailed',
        `No usable bank or document module in ${source}${reasons.join('')}`
      );
    }
    const draft = path.join(layout.root, 'installed.json');
    await writeFile(draft, JSON.stringify(installed), { flush: true });
    await rename(draft, recordFile(dataDir));
  } catch (error) {
    await rm(layout.root, { recursive: true, force: true });
    throw error;
  }
  // The previous one stays, for runs that are under way.
  const outdated = (await readdir(home)).filter(
    (name) => name.startsWith('woob-') && name !== folder && name !== previous?.folder
  );
  await Promise.all(outdated.map((name) => rm(path.join(home, name), { recursive: true })));
  return installed;
}
