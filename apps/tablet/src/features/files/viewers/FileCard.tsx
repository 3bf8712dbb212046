import FileDigit from 'lucide-react-native/icons/file-digit';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../../components';
import { formatSize } from '../../../services';
import { baseName } from '../paths';
import { shareFile } from '../sharing';

interface FileCardProps {
  projectId: string;
  path: string;
  size: number;
  /** A sentence on why the content is not shown. */
  reason: string;
  /** More buttons. */
  children?: ReactNode;
}

/** Stands for a file that no viewer can show. */
export function FileCard({ projectId, path, size, reason, children }: FileCardProps): ReactNode {
  return (
    <EmptyState
      icon={FileDigit}
      title={baseName(path)}
      message={`${formatSize(size)}\n${reason} Scripts can still read it, and you can share it with another app.`}
    >
      <Button
        label="Share"
        icon={Share}
        variant="secondary"
        onPress={() => shareFile(projectId, path)}
      />
      {children}
    </EmptyState>
  );
}
