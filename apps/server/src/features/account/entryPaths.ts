// What file systems allow in one name, less room for " (10000)".
const NAME_BYTES = 245;

function clipped(text: string, bytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(bytes));
  return text.slice(0, read);
}

/** Gives each entry of an archive a path of its own that stays in its folder on any system. */
export class EntryPaths {
  readonly #taken = new Set<string>();
  readonly #copies = new Map<string, number>();

  inside(folder: string, wanted: string): string {
    // Windows reads `\` and `:` as parts of a path, and drops trailing dots and spaces.
    const name = wanted.replace(/[/\\:\p{Cc}]/gu, '_').replace(/^[. ]*$/, '_$&_');
    const extension = /\.\w{1,16}$/.exec(name)?.[0] ?? '';
    const stem = clipped(
      name.slice(0, name.length - extension.length),
      NAME_BYTES - extension.length
    );
    const plain = `${folder}/${stem}${extension}`;
    let entry = plain;
    while (this.#taken.has(entry.toLowerCase())) {
      const copy = (this.#copies.get(plain) ?? 1) + 1;
      this.#copies.set(plain, copy);
      entry = `${folder}/${stem} (${copy})${extension}`;
    }
    this.#taken.add(entry.toLowerCase());
    return entry;
  }
}
