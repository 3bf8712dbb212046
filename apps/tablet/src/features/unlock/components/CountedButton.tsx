import { useRef, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components';
import type { Counter } from '../quota';
import { useRemaining } from '../usage-store';

/** A second press this soon is part of a double tap, and not a wish to spend another use. */
const DOUBLE_TAP_MS = 400;

/** A button that says how many free uses are left. Its action still goes through `runCounted`. */
export function CountedButton({ counter, onPress, ...props }: ButtonProps & { counter: Counter }): ReactNode {
  const left = useRemaining(counter);
  const pressedAt = useRef(0);
  const pressOnce = (): unknown => {
    if (Math.abs(Date.now() - pressedAt.current) < DOUBLE_TAP_MS) return;
    pressedAt.current = Date.now();
    return onPress();
  };
  return <Button note={left === null ? undefined : `${left} left`} {...props} onPress={pressOnce} />;
}
