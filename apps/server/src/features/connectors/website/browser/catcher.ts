import { limits, MiB } from '@docvault/protocol';
import contentDisposition from 'content-disposition';
import type { CDPSession } from 'playwright-core';

import { within } from './within';
import { LIMITS } from '../view/limits';

/** A file that a page gave. */
export interface Caught {
  content: Buffer | 'tooLarge';
  name?: string;
}

const startOf = ({ content }: Caught): string => content.toString('latin1', 0, 1024);
export const isDocument = (file: Caught): boolean =>
  file.content === 'tooLarge' || startOf(file).includes('%PDF-');
export const isErrorPage = (file: Caught): boolean => /^\s*($|<(?!\?xml)|\{)/.test(startOf(file));

interface Paused {
  requestId: string;
  request: { url: string };
  resourceType: string;
  responseStatusCode?: number;
  responseHeaders?: { name: string; value: string }[];
}

const WATCHED = ['Document', 'XHR', 'Fetch', 'Other'] as const;
const SHOWN_AS_A_PAGE = /^$|^text\/(html|plain)|^image\/|xml|json/;

function nameOf(disposition: string, url: string): string | undefined {
  try {
    return disposition.includes('filename')
      ? contentDisposition.parse(disposition).parameters.filename
      : /[^/]+\.pdf$/i.exec(decodeURIComponent(new URL(url).pathname))?.[0];
  } catch {
    // Sites write these by hand, and a file does without its name.
    return undefined;
  }
}

/** Takes files from the browser as they arrive, in any window, so that none is shown or written to disk. */
export class Catcher {
  #caught: Caught[] = [];
  #arriving = 0;
  #heldBytes = 0;

  constructor(
    private readonly devtools: CDPSession,
    private readonly overLimit: () => void
  ) {}

  async start(): Promise<void> {
    // A request may be gone, with its page, by the time that it is answered.
    this.devtools.on('Fetch.requestPaused', (paused) =>
      this.#inspect(paused).catch(() => undefined)
    );
    await this.devtools.send('Fetch.enable', {
      patterns: WATCHED.map((resourceType) => ({
        resourceType,
        requestStage: 'Response' as const,
      })),
    });
  }

  get isBusy(): boolean {
    return this.#arriving > 0;
  }

  get hasFiles(): boolean {
    return this.#caught.length > 0;
  }

  /** What has come since this was last called. */
  take(): Caught[] {
    this.#heldBytes = 0;
    return this.#caught.splice(0);
  }

  /** For a file that a page made by itself. */
  async addFrom(dataUrl: string): Promise<void> {
    if (dataUrl === 'tooLarge') return this.#add({ content: dataUrl });
    if (!dataUrl.startsWith('data:')) return;
    this.#count(dataUrl.length);
    this.#add({ content: Buffer.from(await (await fetch(dataUrl)).arrayBuffer()) });
  }

  #add(file: Caught): void {
    if (this.#caught.push(file) > LIMITS.downloads) this.overLimit();
  }

  #count(bytes: number): void {
    this.#heldBytes += bytes;
    if (this.#heldBytes > 3 * limits.fetchedDocumentBytes) this.overLimit();
  }

  async #inspect(paused: Paused): Promise<unknown> {
    const {
      requestId,
      request,
      resourceType,
      responseStatusCode: responseCode,
      responseHeaders,
    } = paused;
    const header = (name: string): string =>
      responseHeaders?.find((each) => each.name.toLowerCase() === name)?.value ?? '';
    const [type, disposition] = [
      header('content-type').toLowerCase(),
      header('content-disposition'),
    ];
    const isForScript = resourceType !== 'Document';
    const isFile = isForScript
      ? type.includes('pdf')
      : /^attachment/i.test(disposition) || !SHOWN_AS_A_PAGE.test(type);
    if (responseCode !== 200 || !isFile)
      return this.devtools.send('Fetch.continueRequest', { requestId });

    this.#arriving++;
    const content = await within(LIMITS.requestMs, this.#read(requestId));
    this.#arriving--;
    if (content) this.#add({ content, name: nameOf(disposition, request.url) });
    // A navigation that is given no content leaves its page as it was.
    return this.devtools.send(
      'Fetch.fulfillRequest',
      isForScript && content instanceof Buffer
        ? { requestId, responseCode, responseHeaders, body: content.toString('base64') }
        : { requestId, responseCode: 204, body: '' }
    );
  }

  async #read(requestId: string): Promise<Caught['content']> {
    const { stream: handle } = await this.devtools.send('Fetch.takeResponseBodyAsStream', {
      requestId,
    });
    const pieces: Buffer[] = [];
    for (let size = 0; size <= limits.fetchedDocumentBytes;) {
      const { data, base64Encoded, eof } = await this.devtools.send('IO.read', {
        handle,
        size: MiB,
      });
      const piece = Buffer.from(data, base64Encoded ? 'base64' : 'utf8');
      pieces.push(piece);
      size += piece.length;
      this.#count(piece.length);
      if (eof) return Buffer.concat(pieces);
    }
    await this.devtools.send('IO.close', { handle });
    return 'tooLarge';
  }
}
