import type { Door } from './door';
import { Stuck } from './errand';
import type { Memory } from './memory';
import type { Spot } from './taker';
import { leadsOnly, type Trail } from './trail';
import { RunFailure } from '../../kit/connector';
import type { Item } from '../deciding/items';
import { LAST_SURE_RANK } from '../deciding/leads';
import { listsRecords, outageOf, saysItFailed, saysThereIsNothing } from '../deciding/pages';

/** What a search has come upon, and how that ends its run. */
export class Findings {
  hasDocuments = false;
  #hasMainList = false;
  readonly #places = new Map<string, Trail>();
  /** The best rank of a page that said it was empty, and of one whose rows gave nothing. */
  readonly #ranks = { empty: Infinity, mute: Infinity };
  #setback: RunFailure | undefined;

  constructor(
    private readonly memory: Memory,
    private readonly door: Door
  ) {}

  /** An empty list of credit notes does not explain a page of invoices that was not understood. */
  get isAnswered(): boolean {
    const { empty, mute } = this.#ranks;
    return (
      this.hasDocuments || (empty < Infinity && (empty === 0 ? mute > 0 : mute > LAST_SURE_RANK))
    );
  }

  /** The site's documents have been located, whether or not they could be had. */
  get isLocated(): boolean {
    return this.#hasMainList || this.#ranks.empty === 0 || this.#setback?.code === 'incomplete';
  }

  noteDocument(trail: Trail, { type, isTeaser }: Item): void {
    this.hasDocuments = true;
    // A certificate, or the latest bill on a home page, does not show where the bills are kept.
    this.#hasMainList ||= type !== undefined && !isTeaser && trail.legs.length > 0;
    this.#notePlace(trail);
  }

  noteSetback(failure: RunFailure): void {
    this.#setback ??= failure;
  }

  /** For a page that is about documents, and has given none. */
  noteBarren({ trail, view }: Spot, rank: number): void {
    const outage = outageOf(view);
    if (outage === 'rateLimited') throw new RunFailure(outage);
    if (outage) return this.noteSetback(new RunFailure(outage));
    if (rank <= LAST_SURE_RANK && saysItFailed(view))
      return this.noteSetback(new RunFailure('incomplete'));
    const verdict = saysThereIsNothing(view) ? 'empty' : listsRecords(view) && 'mute';
    if (verdict) this.#ranks[verdict] = Math.min(this.#ranks[verdict], rank, LAST_SURE_RANK + 1);
    if (verdict === 'empty') this.#notePlace(trail);
  }

  /** Throws unless the run is `ok`. */
  conclude(): void {
    if (this.#places.size > 0) this.memory.places = [...this.#places.values()];
    // A session that ended halfway is worth another sign-in.
    if (this.#setback instanceof Stuck && this.hasDocuments) throw new RunFailure('incomplete');
    if (this.#setback) throw this.#setback;
    if (!this.isAnswered) throw new Stuck('noDocuments');
  }

  #notePlace(trail: Trail): void {
    const place = leadsOnly(trail);
    const key = JSON.stringify(place);
    if (!this.memory.shown.some((shown) => JSON.stringify(shown) === key))
      this.#places.set(key, place);
    this.door.inDoubt = false;
  }
}
