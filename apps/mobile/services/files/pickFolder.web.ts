import type { LocalFile } from '@docvault/core/drive';

import { fromBrowser } from './browserFiles';

/**
 * It does not tell of empty folders. `showDirectoryPicker` would, but only Chromium has it, and
 * refuses Documents, Desktop and Downloads.
 */
export async function pickFolder(): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', webkitdirectory: true, hidden: true });
  // Safari sends no event to one that is outside the page.
  document.body.append(input);
  await new Promise((resolve) => {
    for (const event of ['change', 'cancel']) input.addEventListener(event, resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [], (file) => ({
    ...fromBrowser(file),
    path: file.webkitRelativePath.split('/').slice(0, -1),
  }));
}
