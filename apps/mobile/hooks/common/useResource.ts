import type { Account, Resource, ResourceState } from '@docvault/core';
import { useEffect, useState, type DependencyList } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../account/useAccount';

export interface ResourceView<Value> extends ResourceState<Value> {
  refresh(): Promise<void>;
}

export function useResource<Value>(resource: Resource<Value>): ResourceView<Value> {
  return { ...useStore(resource.state), refresh: resource.refresh };
}

const opening: ResourceView<never> = {
  value: undefined,
  error: undefined,
  refresh: async () => {},
};

/** A resource that lives as long as the screen, and is opened anew when `keys` change. */
export function useOwnResource<Value>(
  open: (account: Account) => Resource<Value>,
  keys: DependencyList
): ResourceView<Value> {
  const account = useAccount();
  const [view, setView] = useState<ResourceView<Value>>(opening);
  useEffect(() => {
    const { state, refresh, close } = open(account);
    const show = (): void => setView({ ...state.getState(), refresh });
    const unsubscribe = state.subscribe(show);
    show();
    return () => {
      unsubscribe();
      close();
    };
  }, [account, ...keys]);
  return view;
}
