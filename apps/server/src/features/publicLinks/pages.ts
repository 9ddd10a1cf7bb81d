import type { File } from '@docvault/protocol';

import { markup, type Html } from './html';
import { icon, layout } from './layout';
import type { LinkedItem } from './links';
import { formatSize, type Words } from './words';
import type { Context } from '../../platform/context';
import { readFolderContent, type FolderContent } from '../sharing/sharedItems';

function previewOf({ mime, name }: File, content: string): Html {
  if (/^image\/(png|jpeg|gif|webp|avif)$/.test(mime))
    return markup`<img src="${content}" alt="${name}">`;
  if (mime.startsWith('video/')) return markup`<video src="${content}" controls></video>`;
  if (mime.startsWith('audio/')) return markup`<audio src="${content}" controls></audio>`;
  return markup`<figure>${icon('file')}</figure>`;
}

function fileView(words: Words, base: string, file: File): Html {
  const content = `${base}/content?id=${file.id}`;
  const open = markup`<a class="button" href="${content}">${words.open}</a>`;
  return markup`<p>${formatSize(words, file.sizeBytes)}</p>
${previewOf(file, content)}
<a class="button" href="${content}&amp;download=1">${words.download}</a>
${file.mime === 'application/pdf' && open}`;
}

function folderView(
  words: Words,
  base: string,
  folderId: string,
  { folders, files, nextCursor }: FolderContent
): Html {
  if (folders.length + files.length === 0)
    return markup`<div class="notice">${icon('folder')}<p>${words.emptyFolder}</p></div>`;
  const { compare } = new Intl.Collator(words.language, { numeric: true });
  const byName = (a: { name: string }, b: { name: string }): number => compare(a.name, b.name);
  const row = (kind: 'file' | 'folder', id: string, name: string, detail: string): Html =>
    markup`<li><a href="${base}?id=${id}">${icon(kind)}<span><bdi>${name}</bdi><small>${detail}</small></span></a></li>`;
  return markup`<ul>
${folders.sort(byName).map(({ id, name }) => row('folder', id, name, words.folder))}
${files.sort(byName).map((file) => row('file', file.id, file.name, formatSize(words, file.sizeBytes)))}
</ul>
${nextCursor !== null && markup`<a class="button" href="${base}?id=${folderId}&amp;cursor=${nextCursor}">${words.moreFiles}</a>`}`;
}

async function viewOf(
  context: Context,
  words: Words,
  base: string,
  item: LinkedItem,
  cursor: string | undefined
): Promise<{ view: Html; parentId: string | null }> {
  switch (item.type) {
    case 'file':
      return { view: fileView(words, base, item.file), parentId: item.file.folderId };
    case 'folder': {
      const content = await readFolderContent(context, item.folder, cursor);
      return {
        view: folderView(words, base, item.folder.id, content),
        parentId: item.folder.parentId,
      };
    }
    case 'note': {
      // A browser drops the first line break of a `pre`.
      const view = markup`<pre dir="auto">\n${item.note.content}</pre>
<a class="button" href="${base}/content">${words.downloadText}</a>`;
      return { view, parentId: null };
    }
  }
}

export async function itemPage(
  context: Context,
  words: Words,
  token: string,
  item: LinkedItem,
  cursor: string | undefined
): Promise<string> {
  const base = `/s/${token}`;
  const title = item.name || words.untitled;
  const { view, parentId } = await viewOf(context, words, base, item, cursor);
  const back = markup`<a class="back" href="${base}?id=${parentId ?? ''}">← ${words.back}</a>`;
  return layout(
    words,
    title,
    markup`${!item.isRoot && back}<p>${words.viewOnly}</p><h1 dir="auto">${title}</h1>${view}`
  );
}

export function refusalPage(words: Words, reason: 'gone' | 'unknown'): string {
  return layout(
    words,
    words[reason],
    markup`<div class="notice">${icon('closed')}<h1>${words[reason]}</h1><p>${words[`${reason}Hint`]}</p></div>`
  );
}
