import { existsSync } from 'node:fs';

import { installPrograms } from './programs';
import { run } from './run';

const TOOLS = '.cache/python-lint';
const BRIDGE = 'apps/server/src/features/connectors/woob/bridge';
const settings = ['--config', `${BRIDGE}/pyproject.toml`];
const everything = [BRIDGE, 'apps/server/test/woob/modules'];

if (!existsSync(`${TOOLS}/bin/mypy`)) {
  installPrograms(['python3']);
  run('python3', ['-m', 'venv', TOOLS]);
  run(`${TOOLS}/bin/pip`, [
    'install',
    '--quiet',
    '--disable-pip-version-check',
    'ruff==0.17.8',
    'mypy==2.5.0',
  ]);
}
run(`${TOOLS}/bin/ruff`, ['check', '--no-cache', ...settings, ...everything]);
run(`${TOOLS}/bin/ruff`, ['format', '--check', '--no-cache', ...settings, ...everything]);
run(`${TOOLS}/bin/mypy`, ['--cache-dir', '.cache/mypy', ...settings, BRIDGE]);
