import { readdir } from 'node:fs/promises';

export async function routeFiles() {
  const files = await readdir('apps/mobile/app', { recursive: true });
  return files
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, ''));
}
