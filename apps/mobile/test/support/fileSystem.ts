import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

// The native halves of expo-file-system, over a real folder. They refuse what the real ones refuse.

const root = fs.mkdtempSync(path.join(tmpdir(), 'docvault-phone-'));
for (const folder of ['cache', 'documents']) fs.mkdirSync(path.join(root, folder));
const uriOf = (...parts: string[]) => pathToFileURL(path.join(root, ...parts)).href;

export const disk = {
  root,
  freeBytes: 0,
  largestRead: 0,
  /** What `ph://` and `content://` addresses hold. Only the legacy calls can read them. */
  provided: new Map<string, Buffer>(),
  outOfBackups: new Set<string>(),
  /** What the user chooses in the system's picker of folders. */
  pickedFolder: undefined as string | undefined,
  /** And in its picker of photos. */
  pickedMedia: [] as object[],
  filesUnder: (folder: string) =>
    fs
      .readdirSync(path.join(root, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => name),
};

const read = (uri: string) => disk.provided.get(uri) ?? fs.readFileSync(fileURLToPath(uri));

function write(uri: string, bytes: Uint8Array) {
  if (bytes.length > disk.freeBytes) throw new Error('The operation could not be completed');
  fs.writeFileSync(fileURLToPath(uri), bytes);
}

function send(url: string, options: object, body?: Buffer) {
  return new Promise<{ status: number; bytes: Buffer }>((resolve, reject) => {
    request(url, { ...options, agent: false }, async (reply) =>
      resolve({ status: reply.statusCode!, bytes: await buffer(reply) })
    )
      .on('error', reject)
      .end(body);
  });
}

class NativePath {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  get path() {
    return fileURLToPath(this.uri);
  }
  validatePath() {}
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends NativePath {
  create({ intermediates = false } = {}) {
    if (this.exists) throw new Error('It already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(path.join(this.path, entry.name)).href,
    }));
  }
}

class FileSystemFile extends NativePath {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get modificationTime() {
    return fs.statSync(this.path).mtimeMs;
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(bytes: Uint8Array) {
    write(this.uri, bytes);
  }
  textSync() {
    return String(read(this.uri));
  }
  move(to: FileSystemFile) {
    if (to.exists) throw new Error('It already exists');
    fs.renameSync(this.path, to.path);
    this.uri = to.uri;
  }
  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      offset: 0,
      readBytes(length: number) {
        disk.largestRead = Math.max(disk.largestRead, length);
        const bytes = Buffer.alloc(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileSystem = {
  FileSystemDirectory,
  FileSystemFile,
  documentDirectory: uriOf('documents/'),
  cacheDirectory: uriOf('cache/'),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  async pickDirectoryAsync() {
    if (disk.pickedFolder) return { uri: uriOf(disk.pickedFolder) };
    throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  },
  async downloadFileAsync(url: string, to: FileSystemFile) {
    const { status, bytes } = await send(url, {});
    if (status !== 200 || to.exists) throw new Error('Unable to download a file');
    write(to.uri, bytes);
    return to.uri;
  },
};

const progressListeners = new Set<(event: object) => void>();

export const ExponentFileSystem = {
  getInfoAsync: async (uri: string) => ({
    exists: uri.startsWith('file:') ? fs.existsSync(fileURLToPath(uri)) : disk.provided.has(uri),
  }),
  deleteAsync: async (uri: string, { idempotent = false }) =>
    fs.rmSync(fileURLToPath(uri), { recursive: true, force: idempotent }),
  async copyAsync({ from, to }: { from: string; to: string }) {
    if (fs.existsSync(fileURLToPath(to))) throw new Error('The file already exists');
    write(to, read(from));
  },
  moveAsync: async ({ from, to }: { from: string; to: string }) =>
    fs.renameSync(fileURLToPath(from), fileURLToPath(to)),
  addListener(_name: string, listener: (event: object) => void) {
    progressListeners.add(listener);
    return { remove: () => progressListeners.delete(listener) };
  },
  networkTaskCancelAsync: async () => {},
  async uploadTaskStartAsync(
    url: string,
    uri: string,
    uuid: string,
    { httpMethod, headers }: { httpMethod: string; headers: Record<string, unknown> }
  ) {
    if (Object.values(headers).some((value) => typeof value !== 'string'))
      throw new Error('Headers must be strings');
    const body = fs.readFileSync(fileURLToPath(uri));
    const data = { totalBytesSent: body.length / 2, totalBytesExpectedToSend: body.length };
    progressListeners.forEach((listener) => listener({ uuid, data }));
    const { status, bytes } = await send(url, { method: httpMethod, headers }, body);
    return { status, headers: {}, body: bytes.toString() };
  },
};

/** The app's own module. */
export const LocalFiles = {
  sha256: async (uri: string) => createHash('sha256').update(read(uri)).digest('hex'),
  pickOriginals: Platform.select({ ios: async () => disk.pickedMedia }),
  excludeFromBackup: (uri: string) =>
    void disk.outOfBackups.add(fs.realpathSync(fileURLToPath(uri))),
};
