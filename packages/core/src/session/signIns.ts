import { storagePrefix, type Ending, type Identity } from './account';
import type { KeyValueStore } from '../basics/platform';

const LAST = 'lastSignIn';
const EARLIER = 'earlierSignIns';

export interface SignInRecord extends Identity {
  signedIn: boolean;
  /** Tells this sign-in from any other. In a browser, the cookie works only together with it. */
  secret?: string;
  /** Gives the account its id back, should the server be restored to before it was made. */
  claim?: string;
  endedBy?: Ending;
}

export const isSameAccount = (first: Identity, second: Identity): boolean =>
  storagePrefix(first) === storagePrefix(second);

/** What the device remembers of who signed in. The tabs of a browser share it. */
export class SignIns {
  constructor(private readonly storage: KeyValueStore) {}

  async last(): Promise<SignInRecord | null> {
    return JSON.parse((await this.storage.get(LAST)) ?? 'null') as SignInRecord | null;
  }

  /** The accounts whose data is still here, though a server ended their sign-in. */
  async leftBehind(): Promise<SignInRecord[]> {
    const [last, earlier] = await Promise.all([this.last(), this.earlier()]);
    return last && !last.signedIn ? [last, ...earlier] : earlier;
  }

  async save(record: SignInRecord): Promise<void> {
    const [last, earlier] = await Promise.all([this.last(), this.earlier()]);
    await this.keepEarlier(last ? [last, ...earlier] : earlier, record);
    await this.storage.set(LAST, JSON.stringify(record));
  }

  async forget(identity: Identity): Promise<void> {
    const last = await this.last();
    if (last && isSameAccount(last, identity)) await this.storage.remove([LAST]);
    await this.keepEarlier(await this.earlier(), identity);
  }

  private async earlier(): Promise<SignInRecord[]> {
    return JSON.parse((await this.storage.get(EARLIER)) ?? '[]') as SignInRecord[];
  }

  private keepEarlier(records: SignInRecord[], except: Identity): Promise<void> {
    const kept = records.filter((record) => !isSameAccount(record, except));
    return kept.length > 0
      ? this.storage.set(EARLIER, JSON.stringify(kept))
      : this.storage.remove([EARLIER]);
  }
}
