import { Component, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps {
  /** What the message calls the part inside, such as "Preview". */
  name: string;
  children: ReactNode;
}

interface ErrorBoundaryState {
  caught: { error: unknown } | null;
}

/** Keeps a fault in one panel from taking down the others. Stores, and so open text, live on. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { caught: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { caught: { error } };
  }

  override render(): ReactNode {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    return (
      <ErrorState
        title={`${this.props.name} hit a problem`}
        error={caught.error}
        onRetry={() => this.setState({ caught: null })}
      />
    );
  }
}
