import type { Profile } from '../browser/session';
import type { Step } from '../deciding/steps';

export interface Leg {
  step: Step;
  /** `lead`: to another part of the site. `branch`: to another contract or tab. */
  kind: 'lead' | 'branch' | 'period' | 'page' | 'detail';
  /** Where it ended. */
  url: string;
}

/** The way to a view. An address alone will not do: many views have none of their own. */
export interface Trail {
  start: string;
  legs: Leg[];
}

export const urlOf = ({ start, legs }: Trail): string => legs.at(-1)?.url ?? start;

/** What one run leaves for the next, sealed. */
export interface Memory {
  profile?: Profile;
  /** The page that waits for a code, for an answer that comes to another node or after a restart. */
  waiting?: { url: string; profile: Profile };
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
}

export const recall = (saved: unknown): Memory => ({
  trusted: [],
  places: [],
  shown: [],
  taught: [],
  settled: [],
  ...(saved as Partial<Memory> | undefined),
});
