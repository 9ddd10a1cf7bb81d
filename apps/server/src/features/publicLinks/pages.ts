import type { File } from '@docvault/protocol';

import { markup, type Html } from './html';
import { icon, layout } from './layout';
import type { LinkedItem } from './links';
import { formatMoment, formatSize, type Words } from './words';
import type { Context } from '../../platform/context';
import { LARGEST_READ } from '../../reading/basics/limits';
import {
  readFolderContent,
  readSelectionContent,
  type FolderContent,
} from '../sharing/sharedItems';

const hasPreview = ({ mime, sizeBytes }: File): boolean =>
  sizeBytes <= LARGEST_READ &&
  /^(image\/(png|jpeg|gif|webp|avif|hei[cf]|tiff)|application\/pdf)$/.test(mime);

function previewOf(base: string, file: File, content: string): Html {
  const { id, mime, name } = file;
  if (/^image\/(png|jpeg|gif|webp|avif)$/.test(mime))
    return markup`<img src="${content}" alt="${name}">`;
  if (hasPreview(file)) return markup`<img src="${base}/preview?id=${id}&amp;size=large" alt="">`;
  if (mime.startsWith('video/')) return markup`<video src="${content}" controls></video>`;
  if (mime.startsWith('audio/')) return markup`<audio src="${content}" controls></audio>`;
  return markup`<figure>${icon('file')}</figure>`;
}

function fileView(words: Words, base: string, file: File): Html {
  const content = `${base}/content?id=${file.id}`;
  const open = markup`<a class="button" href="${content}">${words.open}</a>`;
  return markup`<p>${formatSize(words, file.sizeBytes)}</p>
${previewOf(base, file, content)}
<a class="button" href="${content}&amp;download=1">${words.download}</a>
${file.mime === 'application/pdf' && open}`;
}

/** The picture covers the icon, which is what shows if there is none after all. */
function thumbnailOf(base: string, file: File): Html {
  if (!hasPreview(file)) return icon('file');
  return markup`<span class="thumbnail">${icon('file')}<img src="${base}/preview?id=${file.id}" alt="" loading="lazy"></span>`;
}

function listView(
  words: Words,
  base: string,
  listId: string,
  { folders, files, nextCursor }: FolderContent
): Html {
  if (folders.length + files.length === 0)
    return markup`<div class="notice">${icon('folder')}<p>${words.emptyFolder}</p></div>`;
  const { compare } = new Intl.Collator(words.language, { numeric: true });
  const byName = (a: { name: string }, b: { name: string }): number => compare(a.name, b.name);
  const row = (picture: Html, { id, name }: Pick<File, 'id' | 'name'>, detail: string): Html =>
    markup`<li><a href="${base}?id=${id}">${picture}<span><bdi>${name}</bdi><small>${detail}</small></span></a></li>`;
  return markup`<a class="button" href="${base}/archive?id=${listId}">${words.downloadAll}</a>
<ul>
${folders.sort(byName).map((folder) => row(icon('folder'), folder, words.folder))}
${files.sort(byName).map((file) => row(thumbnailOf(base, file), file, formatSize(words, file.sizeBytes)))}
</ul>
${nextCursor !== null && markup`<a class="button" href="${base}?id=${listId}&amp;cursor=${nextCursor}">${words.moreFiles}</a>`}`;
}

async function viewOf(
  context: Context,
  words: Words,
  base: string,
  item: LinkedItem,
  cursor: string | undefined
): Promise<Html> {
  switch (item.type) {
    case 'file':
      return fileView(words, base, item.file);
    case 'folder': {
      const { folder } = item;
      return listView(words, base, folder.id, await readFolderContent(context, folder, cursor));
    }
    case 'selection': {
      const { share } = item;
      return listView(words, base, share.id, await readSelectionContent(context, share, cursor));
    }
    case 'note':
      // A browser drops the first line break of a `pre`.
      return markup`<pre dir="auto">\n${item.note.content}</pre>
<a class="button" href="${base}/content">${words.downloadText}</a>`;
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
  const { parentId, share } = item;
  const back =
    parentId !== undefined &&
    markup`<a class="back" href="${base}?id=${parentId}">← ${words.back}</a>`;
  const until =
    share.expiresAt !== null &&
    markup`<p>${words.until} ${formatMoment(words, share.expiresAt)}</p>`;
  const view = await viewOf(context, words, base, item, cursor);
  return layout(
    words,
    title,
    markup`${back}<p>${words.viewOnly}</p><h1 dir="auto">${title}</h1>${until}${view}`
  );
}

export function refusalPage(words: Words, reason: 'gone' | 'unknown'): string {
  return layout(
    words,
    words[reason],
    markup`<div class="notice">${icon('closed')}<h1>${words[reason]}</h1><p>${words[`${reason}Hint`]}</p></div>`
  );
}
