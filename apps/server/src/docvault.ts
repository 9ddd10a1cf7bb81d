import { Failure } from '@docvault/protocol';
import { parseArgs } from 'node:util';

import { serve } from './commands/serve';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { lan: { type: 'boolean' } },
  });
  if (positionals[0] !== 'serve') throw new Failure('usage', 'Usage: docvault serve [--lan]');
  await serve(values);
} catch (error) {
  console.error(error instanceof Failure ? error.message : error);
  process.exitCode = 1;
}
