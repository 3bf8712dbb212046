import CodeXml from 'lucide-react-native/icons/code-xml';
import FileCode from 'lucide-react-native/icons/file-code';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../../components';
import { openByName } from '../commands/navigation';
import { createStarter } from '../starters';
import { FileTree } from '../tree/FileTree';
import { useTree } from '../tree/tree-store';

interface NoFileOpenProps {
  projectId: string;
  /** Whether the tree goes here, for want of a column of its own. */
  listFiles: boolean;
}

export function NoFileOpen({ projectId, listFiles }: NoFileOpenProps): ReactNode {
  const entryCount = useTree((tree) => tree.listings?.get('')?.length);
  if (entryCount === 0) {
    return (
      <EmptyState
        icon={FilePlus}
        title="This project is empty"
        message="Start with a Python script or a web page."
      >
        <Button
          label="Create main.py"
          icon={FileCode}
          onPress={() => createStarter(projectId, 'main.py')}
        />
        <Button
          label="Create index.html"
          icon={CodeXml}
          variant="secondary"
          onPress={() => createStarter(projectId, 'index.html')}
        />
      </EmptyState>
    );
  }
  if (listFiles) return <FileTree projectId={projectId} />;
  if (entryCount === undefined) return null;
  return (
    <EmptyState
      icon={FileCode}
      title="No file open"
      message="Choose one from the files, or find it by name."
    >
      <Button
        label="Open file by name"
        icon={FileSearch}
        variant="secondary"
        onPress={() => openByName(projectId)}
      />
    </EmptyState>
  );
}
