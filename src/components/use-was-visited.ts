import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The native tab bar mounts every tab at launch. This lets one wait until it is opened. */
export function useWasVisited(): boolean {
  const focused = useIsFocused();
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);
  return visited;
}
