import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const SERVER = 'apps/server/src';
const ROOTS = [SERVER, 'packages/core/src'];

/** A folder's entries, lowest first. Each may import only those before it. */
const ORDERS: Record<string, string[]> = {
  [SERVER]: ['platform', 'content', 'reading', 'features', 'allFeatures', 'server', 'commands'],
  [`${SERVER}/features`]: [
    'users',
    'auth',
    'access',
    'drive',
    'uploads',
    'readings',
    'previews',
    'notes',
    'sharing',
    'papers',
    'search',
    'banks',
    'bulk',
    'archives',
    'publicLinks',
    'vault',
    'connectors',
    'account',
    'appPasswords',
    'dav',
  ],
};

interface Import {
  from: string;
  to: string;
}

function importsUnder(root: string): Import[] {
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => path.posix.join(root, ...name.split(path.sep)))
    .flatMap((file) =>
      ts
        .preProcessFile(readFileSync(file, 'utf8'))
        .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
        .map(({ fileName }) => ({
          from: file.replace(/\.ts$/, ''),
          to: path.posix.join(path.posix.dirname(file), fileName),
        }))
    );
}

function orderFaults({ from, to }: Import): string[] {
  return Object.entries(ORDERS).flatMap(([folder, order]) => {
    const [user, used] = [from, to].map((file) => path.posix.relative(folder, file).split('/')[0]!);
    if (user === '..' || used === '..') return [];
    const unlisted = [user!, used!].find((name) => !order.includes(name));
    if (unlisted) return [`${folder}/${unlisted} needs a place in the order`];
    return order.indexOf(used!) > order.indexOf(user!) ? [`${from} imports ${to}, above it`] : [];
  });
}

const imports = ROOTS.flatMap(importsUnder);
const arrow = (from: string, to: string): string =>
  `${path.posix.dirname(from)} → ${path.posix.dirname(to)}`;
const arrows = new Set(imports.map(({ from, to }) => arrow(from, to)));

const faults = new Set([
  ...imports.flatMap(orderFaults),
  ...imports
    .filter(({ from, to }) => arrow(from, to) !== arrow(to, from) && arrows.has(arrow(to, from)))
    .map(({ from, to }) => `${from} imports ${to}, and their folders import each other`),
]);
for (const fault of faults) console.error(fault);
process.exitCode = faults.size > 0 ? 1 : 0;
