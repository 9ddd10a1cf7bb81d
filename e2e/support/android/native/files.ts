import { Buffer } from 'buffer/';

import { ask, commands, lasting } from './host';

// The native halves of expo-file-system. An address maps to a content in base64, or null for a folder.

const files = lasting<string | null>('files');
const keyOf = (uri: string) => uri.replace(/\/$/, '');
const under = (uri: string) => files.keys().filter((key) => key.startsWith(`${keyOf(uri)}/`));
const exists = (uri: string) => files.has(keyOf(uri)) || under(uri).length > 0;
const remove = (uri: string) => Promise.all([keyOf(uri), ...under(uri)].map(files.delete));

function contentOf(uri: string) {
  const content = files.get(uri);
  if (typeof content !== 'string') throw new Error(`No such file: ${uri}`);
  return content;
}
const read = (uri: string) => Buffer.from(contentOf(uri), 'base64');

function move(from: string, to: string) {
  files.set(to, contentOf(from));
  return remove(from);
}

class NativePath {
  constructor(public uri: string) {}
  validatePath() {}
  get exists() {
    return exists(this.uri);
  }
  delete() {
    remove(this.uri);
  }
}

class FileSystemDirectory extends NativePath {
  create() {
    files.set(keyOf(this.uri), null);
  }
  listAsRecords() {
    const depth = keyOf(this.uri).split('/').length + 1;
    const children = new Set(under(this.uri).map((key) => key.split('/', depth).join('/')));
    return [...children].map((uri) => ({ uri, isDirectory: typeof files.get(uri) !== 'string' }));
  }
}

class FileSystemFile extends NativePath {
  get size() {
    return this.exists ? read(this.uri).length : 0;
  }
  async bytes() {
    return Uint8Array.from(read(this.uri));
  }
  textSync() {
    return read(this.uri).toString();
  }
  move(to: FileSystemFile) {
    move(this.uri, to.uri);
    this.uri = to.uri;
  }
}

export const FileSystem = {
  FileSystemDirectory,
  FileSystemFile,
  documentDirectory: 'file:///files/',
  cacheDirectory: 'file:///cache/',
  availableDiskSpace: 2 ** 36,
  async downloadFileAsync(url: string, { uri }: FileSystemFile) {
    await files.set(uri, (await ask('request', { url })).body);
    return uri;
  },
};

export const ExponentFileSystem = {
  getInfoAsync: async (uri: string) => ({ exists: exists(uri) }),
  deleteAsync: remove,
  copyAsync: async ({ from, to }) => files.set(to, contentOf(from)),
  moveAsync: async ({ from, to }) => move(from, to),
  async uploadTaskStartAsync(url: string, uri: string, _id, { httpMethod: method, headers }) {
    const reply = await ask('request', { url, method, headers, body: contentOf(uri) });
    return { ...reply, body: Buffer.from(reply.body, 'base64').toString() };
  },
};

export const ExpoDocumentPicker = {
  getDocumentAsync: async () => ({
    assets: under('content://documents').map((uri) => ({
      uri,
      name: decodeURIComponent(uri.split('/').at(-1)),
      size: read(uri).length,
    })),
  }),
};

export const LocalFiles = { sha256: async (uri: string) => ask('sha256', contentOf(uri)) };

commands.writeFile = files.set;
