import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, EXPO_EXPORT, run } from './run';

// Compiling a phone build takes Apple's or Google's tools. Its bundles and native projects do not.

const mobile = { cwd: 'apps/mobile', env: EXPO_ENVIRONMENT };
const scratch = path.resolve('.cache/phone');

/** They stay, since an end-to-end test runs Android's. */
function exportBundles(): void {
  const bundles = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify'];
  run('npx', [...EXPO_EXPORT, ...bundles, '--output-dir', path.join(scratch, 'bundles')], mobile);
}

/** On a copy, since it rewrites package.json and leaves two large folders. */
function prebuild(): void {
  const copy = path.join(scratch, 'app');
  cpSync(mobile.cwd, copy, {
    recursive: true,
    filter: (file) => !/^(android|ios|node_modules)$/.test(path.relative(mobile.cwd, file)),
  });
  run('npx', ['expo', 'prebuild', '--no-install'], { ...mobile, cwd: copy });
  rmSync(copy, { recursive: true });
}

rmSync(scratch, { recursive: true, force: true });
exportBundles();
prebuild();
