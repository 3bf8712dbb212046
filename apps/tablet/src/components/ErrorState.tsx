import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { describeError } from '../services';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  /** Whatever was thrown, or a sentence. */
  error: unknown;
  onRetry?(): unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={TriangleAlert} tone="error" title={title} message={describeError(error)}>
      {onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
    </EmptyState>
  );
}
