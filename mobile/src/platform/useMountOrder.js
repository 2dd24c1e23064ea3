import { useState } from 'react';

/**
 * Returns `items` in the order in which their keys appeared, each with a `mountIndex` that never
 * changes. On Android, react-native-maps overwrites its record of a marker when another is inserted
 * before it (MapView.safeAddFeature), so markers may only be appended.
 */
export function useMountOrder(items) {
  const [mountIndexByKey, setMountIndexByKey] = useState(() => new Map());
  const firstUnusedIndex = Math.max(0, ...mountIndexByKey.values()) + 1;
  const orderedItems = items
    .map((item, index) => ({
      ...item,
      mountIndex: mountIndexByKey.get(item.key) ?? firstUnusedIndex + index,
    }))
    .sort((first, second) => first.mountIndex - second.mountIndex);

  const haveKeysChanged =
    items.length !== mountIndexByKey.size || items.some(({ key }) => !mountIndexByKey.has(key));
  if (haveKeysChanged) {
    setMountIndexByKey(new Map(orderedItems.map(({ key, mountIndex }) => [key, mountIndex])));
  }
  return orderedItems;
}
