import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

const FORMAT = 1;
const IV_BYTES = 12;
const TAG_BYTES = 16;
export const KEY_BYTES = 32;

let unusedIvs = Buffer.alloc(0);

/** A call to the generator costs more than sealing a value does, so one call serves many. */
function drawIv(): Buffer {
  if (unusedIvs.length === 0) unusedIvs = randomBytes(256 * IV_BYTES);
  const iv = unusedIvs.subarray(0, IV_BYTES);
  unusedIvs = unusedIvs.subarray(IV_BYTES);
  return iv;
}

/** `table.column`: where a sealed value belongs. */
export type Column = `${string}.${string}`;

/** Seals the values of rows and hashes their lookups. The server has one, and so has each user. */
export class SealingKey {
  readonly #secret: Buffer;
  readonly #sealing: KeyObject;
  readonly #hashing: KeyObject;

  constructor(secret: Buffer) {
    this.#secret = secret;
    this.#sealing = createSecretKey(this.derive('seal'));
    this.#hashing = createSecretKey(this.derive('hash'));
  }

  derive(purpose: string): Buffer {
    return Buffer.from(hkdfSync('sha256', this.#secret, '', `docvault:1:${purpose}`, KEY_BYTES));
  }

  /** The result opens only in the same column of the same row. */
  seal(column: Column, rowId: string, value: string | Uint8Array): Buffer {
    const iv = drawIv();
    const cipher = createCipheriv('aes-256-gcm', this.#sealing, iv);
    cipher.setAAD(Buffer.from(`${column}:${rowId}`));
    return Buffer.concat([
      Buffer.of(FORMAT),
      iv,
      cipher.update(value),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  open(column: Column, rowId: string, sealed: Buffer): Buffer {
    if (sealed[0] !== FORMAT) throw new Error(`${column} of ${rowId} has an unknown format`);
    const decipher = createDecipheriv(
      'aes-256-gcm',
      this.#sealing,
      sealed.subarray(1, 1 + IV_BYTES),
      { authTagLength: TAG_BYTES }
    );
    decipher.setAAD(Buffer.from(`${column}:${rowId}`));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const value = decipher.update(sealed.subarray(1 + IV_BYTES, -TAG_BYTES));
    decipher.final();
    return value;
  }

  openText(column: Column, rowId: string, sealed: Buffer): string {
    return this.open(column, rowId, sealed).toString();
  }

  /** Finds equal values without storing them. */
  hash(purpose: string, value: string): string {
    return createHmac('sha256', this.#hashing).update(`${purpose}:${value}`).digest('base64url');
  }
}
