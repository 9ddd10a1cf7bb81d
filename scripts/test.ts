import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { allPrograms, hasPrograms, installPrograms } from './programs';
import { EXPO_ENVIRONMENT, EXPO_EXPORT, run } from './run';

const mobile = { cwd: 'apps/mobile', env: EXPO_ENVIRONMENT };

/** No phone build can be compiled here, but its bundles and its native projects can be made. */
function checkPhoneBuilds(): void {
  const scratch = path.resolve(mkdtempSync('.cache/phone-'));
  const bundles = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify'];
  run('npx', [...EXPO_EXPORT, ...bundles, '--output-dir', path.join(scratch, 'bundles')], mobile);
  // Prebuild rewrites package.json and leaves two large folders.
  const copy = path.join(scratch, 'app');
  cpSync(mobile.cwd, copy, {
    recursive: true,
    filter: (file) => !/^(android|ios|node_modules)$/.test(path.relative(mobile.cwd, file)),
  });
  run('npx', ['expo', 'prebuild', '--no-install'], { ...mobile, cwd: copy });
  rmSync(scratch, { recursive: true });
}

mkdirSync('.cache', { recursive: true });
installPrograms(allPrograms.filter((name) => name !== 'rclone'));
run('npx', ['tsx', 'scripts/build.ts']);
const projects = [
  'server',
  'core',
  ...(hasPrograms('initdb', 'postgres', 'weed') ? ['postgres'] : []),
];
run('npx', ['vitest', 'run', ...projects.flatMap((name) => ['--project', name])]);
run('npx', ['jest'], mobile);
checkPhoneBuilds();
run('npx', ['vitest', 'run', '--project', 'e2e']);
