import { useEffect, useState } from 'react';

/** The longest interval, in milliseconds, between two taps that count as a double tap. */
export const DOUBLE_TAP_MS = 400;

/**
 * True for `DOUBLE_TAP_MS` after the component mounts. A tap in that interval is the second half
 * of a double tap on the control that opened it, and must be ignored.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
