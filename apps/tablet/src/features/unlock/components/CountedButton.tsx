import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components';
import { formatRemaining, type Counter } from '../quota';
import { useRemaining } from '../usage-store';

/** A button that says how many free uses are left. Its action still goes through `runCounted`. */
export function CountedButton({
  counter,
  ...props
}: ButtonProps & { counter: Counter }): ReactNode {
  const remainingCount = useRemaining(counter);
  return <Button once note={formatRemaining(remainingCount)} {...props} />;
}
