import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 700;

/** Whether `value` has stayed the same long enough that the user has paused typing. */
export function useIsSettled(value: string): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue === value;
}
