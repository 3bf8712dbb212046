import File from 'lucide-react-native/icons/file';
import FolderInput from 'lucide-react-native/icons/folder-input';
import { useState, type ReactNode } from 'react';
import { Button, Notice, Row, SheetBody, showSheet } from '../../../components';
import { sameName } from '../names';
import { baseName, joinPath, parentOf } from '../paths';
import { FolderBrowser } from './FolderBrowser';
import { useFolder } from './use-folder';

interface DestinationFormProps {
  projectId: string;
  path: string;
  close(folder?: string): void;
}

function DestinationForm({ projectId, path, close }: DestinationFormProps): ReactNode {
  const [folder, setFolder] = useState(parentOf(path));
  const entries = useFolder(projectId, folder).data;
  const name = baseName(path);
  const isTaken = entries?.some((entry) => sameName(entry.path, joinPath(folder, name)));
  return (
    <SheetBody
      title={`Move “${name}”`}
      icon={FolderInput}
      scroll={false}
      footer={
        <>
          <Button label="Move here" disabled={isTaken !== false} onPress={() => close(folder)} />
          <Button label="Cancel" variant="plain" onPress={() => close()} />
        </>
      }
    >
      {isTaken && folder !== parentOf(path) && (
        <Notice tone="warning" message={`This folder already has something named “${name}”.`} />
      )}
      <FolderBrowser
        projectId={projectId}
        folder={folder}
        closedFolder={path}
        onEnter={setFolder}
        renderFile={(file) => <Row mono tone="detail" icon={File} label={baseName(file.path)} />}
      />
    </SheetBody>
  );
}

/** Asks which folder `path` should move to. */
export function pickDestination(projectId: string, path: string): Promise<string | undefined> {
  return showSheet<string>(
    (close) => <DestinationForm projectId={projectId} path={path} close={close} />,
    { label: 'Move' },
  );
}
