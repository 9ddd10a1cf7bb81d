import { SECOND, takeOverApi, type SiteInput, type SiteScreen } from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '../api/coalesce';
import type { Account } from '../session/account';

const LIVELY_MS = 200;
/** Once the picture has stopped changing. */
const RESTING_MS = SECOND;

export interface SiteRemote {
  /** The last picture stays through an `error`. Nothing of it is stored. */
  state: StoreApi<{ screen?: SiteScreen; error?: unknown }>;
  /** Keeps the picture fresh, until the returned function is called. */
  watch(): () => void;
  /** Inputs arrive in order, and none is sent twice. */
  send(input: SiteInput): Promise<void>;
}

/** The browser of a run that the user has taken over. */
export function createSiteRemote({ api, platform }: Account, id: string): SiteRemote {
  const state: SiteRemote['state'] = createStore(() => ({}));
  const params = { id };
  let isWatching = false;
  let cancelTimer: (() => void) | undefined;
  let sending: Promise<unknown> = Promise.resolve();
  let waiting: SiteInput | undefined;

  const look = coalesce(async () => {
    cancelTimer?.();
    if (!isWatching) return;
    const last = state.getState().screen;
    let pause = RESTING_MS;
    try {
      const screen = await api.call(takeOverApi.look, { params, query: { tag: last?.tag } });
      if (screen.picture) pause = LIVELY_MS;
      const picture = screen.picture ?? last?.picture ?? null;
      state.setState({ screen: { ...screen, picture }, error: undefined });
    } catch (error) {
      state.setState({ error });
    }
    cancelTimer = platform.clock.after(pause, look);
  });

  return {
    state,
    watch() {
      isWatching = true;
      look();
      return () => (isWatching = false);
    },
    async send(input) {
      // A finger reports faster than a network answers.
      if (input.kind === 'scroll' && waiting?.kind === 'scroll') {
        waiting.right += input.right;
        waiting.down += input.down;
        return;
      }
      const body = { ...input };
      waiting = body;
      const sent = sending.then(() => {
        if (waiting === body) waiting = undefined;
        return api.call(takeOverApi.act, { params, body });
      });
      sending = sent.catch(() => undefined);
      await sent;
      look();
    },
  };
}

/** The keys that turn one text into another. */
export function typingBetween(before: string, after: string): SiteInput {
  const [old, now] = [[...before], [...after]];
  const firstChange = old.findIndex((character, index) => character !== now[index]);
  const kept = firstChange < 0 ? old.length : firstChange;
  return { kind: 'type', erase: old.length - kept, text: now.slice(kept).join('') };
}
