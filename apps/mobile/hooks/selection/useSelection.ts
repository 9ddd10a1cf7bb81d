import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { takeBackButton } from '~/utils/navigation';

/** For a `Row` or a `Touchable`. `selected` is undefined until a selection starts. */
export interface Selectable {
  selected?: boolean;
  onPress(): unknown;
  onLongPress(): unknown;
}

export interface Selection<Item> {
  active: boolean;
  /** They stay chosen when a search or a filter hides them, so that several can be gathered. */
  items: Item[];
  /** Whether all that is shown is chosen. */
  hasAll: boolean;
  start(): void;
  toggleAll(): void;
  clear(): void;
  /** After an action, with what it left. With nothing, the selection ends. */
  keepOnly(ids: string[]): void;
  rowProps(item: Item, onOpen: () => unknown): Selectable;
}

/**
 * For `keepOnly` to work after a bulk action, `idOf` gives the id of the file or folder. With
 * `existing`, what is deleted meanwhile leaves the selection.
 */
export function useSelection<Item>(
  shown: readonly Item[] | undefined,
  idOf: (item: Item) => string,
  existing?: readonly Item[]
): Selection<Item> {
  const [chosen, setChosen] = useState<ReadonlyMap<string, Item>>();
  const active = chosen !== undefined;
  const clear = (): void => setChosen(undefined);
  const has = (item: Item): boolean => chosen?.has(idOf(item)) ?? false;
  useFocusEffect(useCallback(() => (active ? takeBackButton(clear) : undefined), [active]));

  function toggle(items: readonly Item[]): void {
    setChosen((before) => {
      const after = new Map(before);
      const hadAll = items.every((item) => after.has(idOf(item)));
      for (const item of items)
        if (hadAll) after.delete(idOf(item));
        else after.set(idOf(item), item);
      return after;
    });
  }

  return {
    active,
    items: useMemo(
      () => (chosen ? (existing?.filter(has) ?? [...chosen.values()]) : []),
      [chosen, existing]
    ),
    hasAll: Boolean(shown?.length && shown.every(has)),
    start: () => toggle([]),
    toggleAll: () => toggle(shown ?? []),
    clear,
    keepOnly(ids) {
      const kept = new Set(ids);
      setChosen((before) => {
        const left = [...(before ?? [])].filter(([id]) => kept.has(id));
        return left.length > 0 ? new Map(left) : undefined;
      });
    },
    rowProps: (item, onOpen) => ({
      selected: active ? has(item) : undefined,
      onPress: active ? () => toggle([item]) : onOpen,
      onLongPress: () => toggle([item]),
    }),
  };
}
