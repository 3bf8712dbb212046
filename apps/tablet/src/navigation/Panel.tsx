import { useState, type ReactNode } from 'react';
import { ErrorBoundary, Hideable } from '../components';

interface PanelProps {
  name: string;
  visible: boolean;
  children: ReactNode;
}

/** Mounts its content when it is first shown, and keeps it mounted from then on. */
export function Panel({ name, visible, children }: PanelProps): ReactNode {
  const [wasShown, setWasShown] = useState(visible);
  if (visible && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return (
    <Hideable visible={visible}>
      <ErrorBoundary name={name}>{children}</ErrorBoundary>
    </Hideable>
  );
}
