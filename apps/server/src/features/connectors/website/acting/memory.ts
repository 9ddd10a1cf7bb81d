import type { Trail } from './trail';
import type { Profile } from '../browser/session';
import type { Likeness } from '../deciding/sameness';

/** What one run leaves for the next, sealed. */
export interface Memory {
  profile?: Profile;
  /** The page that waits for a code, for an answer that comes to another node or after a restart. */
  waiting?: { url: string; profile?: Profile };
  /** Where signing in leads. */
  home?: string;
  neededCode?: boolean;
  /** Domains that the user has confirmed. */
  trusted: string[];
  /** Where documents were found. */
  places: Trail[];
  /** Where the user said that they are, on a phone's screen. */
  shown: Trail[];
  /** The looks of the controls that gave the user a document. */
  taught: string[];
  /** When the whole site was last gone through, if no run has missed anything since. */
  surveyedAt?: number;
  /** Digests of the rows that need not be opened again. */
  settled: string[];
  /** The newest documents, which a site may yet move to another list. */
  recent: Likeness[];
}

export const recall = (saved: unknown): Memory => ({
  trusted: [],
  places: [],
  shown: [],
  taught: [],
  settled: [],
  recent: [],
  ...(saved as Partial<Memory> | undefined),
});
