import { Failure } from '@docvault/protocol';
import { parseArgs } from 'node:util';

import { backUp } from './backup';
import { installCatalogueCommand } from './catalogue';
import { promote } from './promote';
import { serve } from './serve';
import { readSettings } from '../platform/basics/settings';

const HELP = `Document Vault: a private personal cloud

Usage:
  docvault serve [--lan]
      Starts the server and its web app. --lan opens a trial to the home network.
  docvault catalogue install [--modules FOLDER_OR_GIT_URL] [--ref REF]
      Gets a browser if there is none, and adds banks through woob, which needs Python 3.10 and git.
  docvault backup FOLDER
      Copies the data into a new folder, while the server runs.
  docvault promote [--key-file FILE]
      Turns a trial's data into hosted data. Stop the server first.

Settings are environment variables:
  DOCVAULT_MODE          local (the default) or hosted
  DOCVAULT_PORT          4000
  DOCVAULT_DATA_DIR      ./docvault-data
  DOCVAULT_QUOTA_BYTES   5 GiB for each new account
Hosted mode also needs DOCVAULT_PUBLIC_URL, DOCVAULT_MASTER_KEY, DOCVAULT_SMTP_URL and
DOCVAULT_MAIL_FROM. docs/hosting.md has them all.`;

const commands: Record<string, (args: string[]) => Promise<void>> = {
  serve: (args) => serve(parseArgs({ args, options: { lan: { type: 'boolean' } } }).values),

  async catalogue([action, ...args]) {
    if (action !== 'install') throw new Failure('usage', 'Usage: docvault catalogue install');
    await installCatalogueCommand(
      parseArgs({ args, options: { modules: { type: 'string' }, ref: { type: 'string' } } }).values
    );
  },

  async backup(args) {
    const [folder, ...extra] = parseArgs({ args, allowPositionals: true }).positionals;
    if (!folder || extra.length > 0) throw new Failure('usage', 'Usage: docvault backup FOLDER');
    const settings = readSettings(process.env);
    const missing = await backUp(settings, folder);
    console.log(`Backed up to ${folder}. To restore, start a server with it as DOCVAULT_DATA_DIR.`);
    console.log(
      settings.masterKey
        ? 'It cannot be read without the master key, which it does not hold.'
        : 'It holds the master key: keep it private.'
    );
    if (missing.length > 0)
      throw new Failure(
        'damaged',
        `These chunks are missing from the data folder, and so from the backup:\n${missing.join('\n')}`
      );
  },

  async promote(args) {
    const { values } = parseArgs({ args, options: { 'key-file': { type: 'string' } } });
    // Hosted settings may be half written at this point.
    const keyFile = await promote(
      readSettings({ ...process.env, DOCVAULT_MODE: 'local' }),
      values['key-file']
    );
    console.log(`The data is now for hosted mode. Everyone is signed out, and two-factor is off.`);
    console.log(`The master key is in ${keyFile}. Keep a copy: nothing can be read without it.`);
  },
};

export async function runCommand([name = '--help', ...args]: string[]): Promise<void> {
  if ([name, ...args].some((word) => word === '--help' || word === '-h') || name === 'help')
    return console.log(HELP);
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new Failure('usage', `There is no command "${name}". See docvault --help.`);
  await command(args);
}
