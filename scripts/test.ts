import { mkdirSync } from 'node:fs';

import { allPrograms, hasPrograms, installPrograms } from './programs';
import { EXPO_ENVIRONMENT, run } from './run';

mkdirSync('.cache', { recursive: true });
installPrograms(allPrograms);
run('npx', ['tsx', 'scripts/build.ts']);
const projects = [
  'server',
  'core',
  ...(hasPrograms('initdb', 'postgres', 'weed') ? ['postgres'] : []),
];
run('npx', ['vitest', 'run', ...projects.flatMap((name) => ['--project', name])]);
run('npx', ['jest'], { cwd: 'apps/mobile', env: EXPO_ENVIRONMENT });
run('npx', ['tsx', 'scripts/checkPhones.ts']);
run('npx', ['vitest', 'run', '--project', 'e2e']);
