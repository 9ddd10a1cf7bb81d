import { existsSync } from 'node:fs';

import { installPrograms } from './programs';
import { run } from './run';

const TOOLS = '.cache/python-lint';
const BRIDGE = 'apps/server/src/features/connectors/woob/bridge';
const settings = ['--config', `${BRIDGE}/pyproject.toml`];
const everything = [BRIDGE, 'apps/server/test/woob/modules'];

const onWindows = process.platform === 'win32';
const tool = (name: string): string =>
  onWindows ? `${TOOLS}/Scripts/${name}.exe` : `${TOOLS}/bin/${name}`;

if (!existsSync(tool('mypy'))) {
  installPrograms(['python3']);
  run(onWindows ? 'python' : 'python3', ['-m', 'venv', TOOLS]);
  run(tool('pip'), [
    'install',
    '--quiet',
    '--disable-pip-version-check',
    'ruff==0.17.8',
    'mypy==2.5.0',
  ]);
}
run(tool('ruff'), ['check', '--no-cache', ...settings, ...everything]);
run(tool('ruff'), ['format', '--check', '--no-cache', ...settings, ...everything]);
run(tool('mypy'), ['--cache-dir', '.cache/mypy', ...settings, BRIDGE]);
