import { useState } from 'react';
import { shallow } from 'zustand/shallow';

type ZIndexes = ReadonlyMap<string, number>;

function assignZIndexes(previous: ZIndexes, keyLists: string[][]): ZIndexes {
  const zIndexes = new Map<string, number>();
  let maxZIndex = Math.max(0, ...previous.values());
  for (const keys of keyLists) {
    let zIndex = 0;
    for (const key of new Set(keys)) {
      const previousZIndex = previous.get(key) ?? 0;
      zIndex = previousZIndex > zIndex ? previousZIndex : ++maxZIndex;
      zIndexes.set(key, zIndex);
    }
  }
  return zIndexes;
}

/**
 * A unique z-index for each key, ascending within each of `keyLists`. A key keeps its z-index while
 * that order allows it, and otherwise gets one above all those of the previous render.
 */
export function useZIndexes(keyLists: string[][]): ZIndexes {
  const [previous, setPrevious] = useState<ZIndexes>(new Map());
  const zIndexes = assignZIndexes(previous, keyLists);
  if (!shallow(previous, zIndexes)) setPrevious(zIndexes);
  return zIndexes;
}
