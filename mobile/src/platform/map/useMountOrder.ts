import { useState, type ReactElement, type ReactNode } from 'react';

/**
 * Returns the keyed `elements` in the order in which they first appeared, so that an update only
 * removes and appends. On Android, react-native-maps overwrites its record of the child at an
 * insertion's index, and can then never remove that child from the map.
 */
export function useMountOrder(elements: ReactElement[]): ReactNode[] {
  const [mountedKeys, setMountedKeys] = useState<ReactElement['key'][]>([]);
  const elementsByKey = new Map(elements.map((element) => [element.key, element]));
  const keptKeys = mountedKeys.filter((key) => elementsByKey.has(key));
  const keys = [...new Set([...keptKeys, ...elementsByKey.keys()])];
  if (keys.join() !== mountedKeys.join()) setMountedKeys(keys);
  return keys.map((key) => elementsByKey.get(key));
}
