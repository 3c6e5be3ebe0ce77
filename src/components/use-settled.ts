import { useEffect, useState } from 'react';

const PAUSE = 300;

/** The value once it has stopped changing, so typing or dragging makes one request. */
export function useSettled<Value extends string | number>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
