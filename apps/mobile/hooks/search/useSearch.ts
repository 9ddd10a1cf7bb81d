import type { DriveEntry } from '@docvault/core/drive';
import { createNotes } from '@docvault/core/notes';
import { createPapers } from '@docvault/core/papers';
import { lookInside, resultsOf, type Results } from '@docvault/core/search';
import type { FoundNote, Payment } from '@docvault/protocol';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../account/useAccount';
import { useAnswer } from '../common/useAnswer';
import { useListing } from '../drive/useDrive';
import { useFinder } from '../papers/usePaperList';
import { useSelection, type Selection } from '../selection/useSelection';

const KINDS = ['papers', 'files', 'notes', 'payments'] as const;
export type Kind = (typeof KINDS)[number];
/** A kind stands for its heading. */
export type ResultRow = Kind | DriveEntry | FoundNote | Payment;

export interface Search {
  words: string;
  setWords(words: string): void;
  /** Undefined until something is typed. */
  results: Results | undefined;
  /** Those that have results, and the only one that is shown. */
  kinds: Kind[];
  kind: Kind | undefined;
  setKind(kind: Kind | undefined): void;
  rows: ResultRow[];
  documents: DriveEntry[];
  selection: Selection<DriveEntry>;
  isWaiting: boolean;
  /** Why only this device was searched. */
  error: unknown;
  retry(): void;
  /** Defined while the server has more files than it gave. */
  showMore?(): void;
}

export function useSearch(): Search {
  const account = useAccount();
  const listing = useListing();
  const papers = useFinder(useStore(account.feature(createPapers).state).value);
  const notes = useStore(account.feature(createNotes).state).value;
  const [words, setWords] = useState('');
  const [chosenKind, setKind] = useState<Kind>();
  const [askedInFull, askInFull] = useState<string>();

  const first = useAnswer(words || undefined, (typed) => lookInside(account, typed));
  const wantsAll = askedInFull === words;
  const whole = useAnswer(wantsAll ? words : undefined, (typed) =>
    lookInside(account, typed, true)
  );
  const latest = wantsAll ? whole : first;
  const error = latest.error ?? latest.value?.error;
  const answer = (error ? undefined : latest.value) ?? first.value;

  const held = useMemo(
    () => ({ tree: listing.tree, papers, notes: notes ?? [] }),
    [listing, papers, notes]
  );
  const results = useMemo(
    () => (words ? resultsOf(words, held, answer) : undefined),
    [words, held, answer]
  );
  // The first search folds and sorts every name, which the first keystroke should not wait for.
  useEffect(() => {
    resultsOf('anything', held);
  }, []);

  const kinds = KINDS.filter((each) => results?.[each].length);
  const kind = kinds.find((each) => each === chosenKind);
  const rows = useMemo(
    () =>
      (kind ? [kind] : kinds).flatMap((each): ResultRow[] => [each, ...(results?.[each] ?? [])]),
    [results, kind]
  );
  const documents = useMemo(
    () => rows.filter((row) => typeof row === 'object' && 'mime' in row),
    [rows]
  );
  const selection = useSelection(documents, ({ id }) => id);

  // "Select all" means all that match, and not only those that have been listed.
  const hasMore = answer?.hasMoreFiles;
  const toSelect = useRef<string>(undefined);
  useEffect(() => {
    if (toSelect.current !== words || !answer || hasMore) return;
    toSelect.current = undefined;
    if (selection.active && !selection.hasAll) selection.toggleAll();
  }, [answer]);
  const selectAll = (): void => {
    toSelect.current = words;
    askInFull(words);
    whole.retry();
  };

  return {
    words,
    setWords,
    results,
    kinds,
    kind,
    setKind,
    rows,
    documents,
    error,
    selection: hasMore ? { ...selection, hasAll: false, toggleAll: selectAll } : selection,
    isWaiting: words !== '' && !latest.value && !error,
    retry: latest.retry,
    showMore: hasMore && !wantsAll ? () => askInFull(words) : undefined,
  };
}
