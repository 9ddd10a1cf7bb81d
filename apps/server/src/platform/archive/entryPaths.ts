/** The entry that names what an archive could not hold. */
export const MISSING_LIST = 'MISSING.txt';

// What file systems allow in one name, less room for " (10000)".
const NAME_BYTES = 245;
// Windows allows 260, which must also hold the folder that the archive is opened in.
const PATH_CHARACTERS = 200;
const LEAST_ROOM = 40;
const REFUSED_BY_WINDOWS = /[<>:"/\\|?*\p{Cc}]/gu;
const WINDOWS_DEVICE = /^(con|conin\$|conout\$|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i;

function clipped(text: string, characters: number, bytes: number): string {
  const start = text.slice(0, characters).replace(/\p{Surrogate}/gu, '');
  return start.slice(0, new TextEncoder().encodeInto(start, new Uint8Array(bytes)).read);
}

/** Gives each entry of an archive a path of its own, which Windows, macOS and Linux all accept. */
export class EntryPaths {
  readonly #taken = new Set([MISSING_LIST.toUpperCase()]);
  readonly #copies = new Map<string, number>();

  /** The top of the archive is the folder `''`. */
  fileIn(folder: string, name: string): string {
    return this.#place(folder, name, PATH_CHARACTERS - folder.length);
  }

  /** Where no room is left for another level, this gives `parent` itself. */
  folderIn(parent: string, name: string): string {
    const room = PATH_CHARACTERS - parent.length - LEAST_ROOM;
    return room < LEAST_ROOM / 2 ? parent : this.#place(parent, name, room);
  }

  #place(folder: string, wanted: string, room: number): string {
    const name = wanted.normalize().replace(REFUSED_BY_WINDOWS, '_');
    const extension = /\.\w{1,16}$/.exec(name)?.[0] ?? '';
    const stem = clipped(
      name.slice(0, name.length - extension.length),
      room - extension.length,
      NAME_BYTES - extension.length
    ).replace(WINDOWS_DEVICE, '_$&');
    // Windows drops a last dot or space.
    const pathWith = (mark: string): string =>
      (folder && `${folder}/`) + `${stem}${mark}${extension}`.replace(/(^|[. ])$/, '$&_');

    const plain = pathWith('');
    let entry = plain;
    while (this.#taken.has(entry.toUpperCase())) {
      const copy = (this.#copies.get(plain) ?? 1) + 1;
      this.#copies.set(plain, copy);
      entry = pathWith(` (${copy})`);
    }
    this.#taken.add(entry.toUpperCase());
    return entry;
  }
}
