// Run as a program: starts to migrate the database of its settings, and is killed halfway.
import { readSettings } from '../../src/platform/basics/settings';
import { migrate } from '../../src/platform/database/migrate';
import { openDatabase } from '../../src/platform/database/open';

await migrate(
  openDatabase(readSettings(process.env)).withPlugin({
    transformQuery({ node }) {
      // By now the files have lost their keys to the new table.
      if (node.columnAlterations?.[0].kind === 'RenameColumnNode')
        process.kill(process.pid, 'SIGKILL');
      return node;
    },
    transformResult: async ({ result }) => result,
  })
);
