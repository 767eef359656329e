import { useEffect, useState } from 'react';

/** Covers the second tap of a double tap, and is no longer than a screen's entrance. */
export const TAP_GUARD_MS = 350;

/** True just after mounting, while a second tap would hit a control that the user has not seen. */
export function useIsTapGuardActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive;
}
