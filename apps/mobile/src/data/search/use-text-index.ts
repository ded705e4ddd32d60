import { useEffect, useState } from 'react';
import { buildTextIndex, type NameSelector, type TextIndex } from './text-index';

/**
 * Creates a hook that indexes `items` after the render, and returns null until that is done.
 * The index is shared by all callers that pass the same array, so pass one that keeps its identity.
 */
export function createTextIndexHook<Item>(getNames: NameSelector<Item>) {
  const indexesByItems = new WeakMap<readonly Item[], Promise<TextIndex<Item>>>();

  function loadIndex(items: readonly Item[]): Promise<TextIndex<Item>> {
    const index = indexesByItems.get(items) ?? buildTextIndex(items, getNames);
    indexesByItems.set(items, index);
    return index;
  }

  return function useTextIndex(items: readonly Item[] | null | undefined): TextIndex<Item> | null {
    const [result, setResult] = useState<{ items: readonly Item[]; index: TextIndex<Item> } | null>(null);

    useEffect(() => {
      if (!items) return;
      let isCurrent = true;
      void loadIndex(items).then((index) => {
        if (isCurrent) setResult({ items, index });
      });
      return () => {
        isCurrent = false;
      };
    }, [items]);

    return result && result.items === items ? result.index : null;
  };
}
